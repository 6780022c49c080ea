import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, fonts, radius, useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
  /** "ticker" is monospace; "solid" fills the tag with `color`. */
  variant?: 'tinted' | 'ticker' | 'solid';
}

export function Tag({ label, color = 'textSecondary', variant = 'tinted' }: Props) {
  const { colors } = useTheme();
  const isSolid = variant === 'solid';
  return (
    <View
      style={[styles.tag, { backgroundColor: applyOpacity(colors[color], isSolid ? 1 : 0.12) }]}
    >
      <Text
        variant="footnote"
        color={isSolid ? 'background' : color}
        numberOfLines={1}
        style={{ fontFamily: variant === 'ticker' ? fonts.monoBold : fonts.semibold }}
      >
        {label}
      </Text>
    </View>
  );
}

export function StaleTag() {
  return <Tag label="Stale" color="warning" />;
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm },
});
