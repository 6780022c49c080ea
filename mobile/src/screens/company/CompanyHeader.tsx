import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { CompanySummary } from '../../api/companies';
import { useFavoriteToggle } from '../../api/favorites';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPercentChange, formatPrice, getChangeColor } from '../../format/number';
import { durations } from '../../theme';

interface Props {
  company: CompanySummary;
  /** Shows the ticker and price, which have scrolled out of view. */
  isCollapsed: boolean;
  isDelisted: boolean;
}

export function CompanyHeader({ company, isCollapsed, isDelisted }: Props) {
  const { ticker, lastPrice, changePct } = company;
  const { isFavorite, toggleFavorite } = useFavoriteToggle(ticker);
  const title = isCollapsed && (
    <Animated.View
      testID="collapsed-price"
      accessible
      entering={FadeIn.duration(durations.fast)}
      style={styles.title}
    >
      <Text variant="figureStrong" maxFontSizeMultiplier={1.2}>
        {ticker}
      </Text>
      <Row gap="xs">
        <Text variant="figureSmall" maxFontSizeMultiplier={1.2}>
          {formatPrice(lastPrice)}
        </Text>
        {!isDelisted && changePct !== null && (
          <Text variant="figureSmall" color={getChangeColor(changePct)} maxFontSizeMultiplier={1.2}>
            {formatPercentChange(changePct)}
          </Text>
        )}
      </Row>
    </Animated.View>
  );
  return (
    <Header
      title={title}
      actions={
        <IconButton
          icon={Star}
          label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
          color={isFavorite ? 'primary' : 'textPrimary'}
          isFilled={isFavorite}
          onPress={toggleFavorite}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'center' } });
