import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createStyles, radius, sizes } from '../theme';
import { Text } from './Text';

interface Props {
  ticker: string;
  /** Absolute, or relative to the API's base URL. */
  logoUrl?: string | null;
  size?: number;
}

/** The company's logo, or its monogram when it has none or the image fails to load. */
export function CompanyLogo({ ticker, logoUrl, size = sizes.logo }: Props) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const hasLogo = logoUrl && logoUrl !== failedUrl;
  return (
    <View
      aria-hidden
      style={[styles.tile, hasLogo ? styles.logoTile : null, { width: size, height: size }]}
    >
      {hasLogo ? (
        <Image
          source={logoUrl.startsWith('/') ? apiUrl + logoUrl : logoUrl}
          recyclingKey={ticker}
          contentFit="contain"
          onError={() => setFailedUrl(logoUrl)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Text variant="figureSmallStrong" color="textSecondary" allowFontScaling={false}>
          {ticker.slice(0, 2)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceStrong,
  },
  logoTile: { overflow: 'hidden', backgroundColor: colors.white },
}));
