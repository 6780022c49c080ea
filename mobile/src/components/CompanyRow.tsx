import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatPercentChange, formatPrice, getChangeColor, type Numeric } from '../format/number';
import { describeScore } from '../format/score';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { type ColorName, sizes, spacing } from '../theme';
import { Sparkline } from './charts/Sparkline';
import { CompanyLogo } from './CompanyLogo';
import { ScoreRing } from './ScoreRing';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowCompany {
  ticker: string;
  name: string;
  logoUrl?: string | null;
  lastPrice?: Numeric;
  changePct?: Numeric;
  score?: number | null;
}

interface Props {
  company: RowCompany;
  rank?: number;
  /** Small text after the ticker, such as the exchange. */
  note?: string | null;
  sparkline?: readonly number[];
  /** Replaces the company's name. */
  subtitle?: string;
  /** Replaces the last price. */
  value?: string;
  /** Replaces the daily change. */
  detail?: { text: string; color: ColorName };
  /** Defaults to opening the Company screen. */
  onPress?: () => void;
}

/** Larger figures would leave the ticker no room. */
const MAX_FONT_SCALE = 1.3;

export function CompanyRow({
  company,
  rank,
  note,
  sparkline,
  subtitle = company.name,
  value = formatPrice(company.lastPrice),
  detail = {
    text: formatPercentChange(company.changePct),
    color: getChangeColor(company.changePct),
  },
  onPress,
}: Props) {
  const navigation = useNavigation();
  const isWide = !useIsNarrowWindow();
  const { ticker, logoUrl, score } = company;
  return (
    <Touchable
      aria-label={[ticker, subtitle, note, value, detail.text, describeScore(score)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? (() => navigation.navigate('Company', { ticker }))}
      style={styles.row}
    >
      {rank !== undefined && isWide && (
        <Text variant="figureSmall" color="textTertiary" style={styles.rank}>
          {rank}
        </Text>
      )}
      <CompanyLogo ticker={ticker} logoUrl={logoUrl} />
      <Column fill>
        <Row gap="sm" align="baseline">
          <Text variant="figureStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {ticker}
          </Text>
          {note ? (
            <Text variant="footnote" color="textTertiary" numberOfLines={1} style={styles.note}>
              {note}
            </Text>
          ) : null}
        </Row>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {sparkline && isWide && <Sparkline values={sparkline} />}
      <Column align="flex-end" style={styles.figures}>
        <Text variant="figureStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="figureSmall" color={detail.color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail.text}
        </Text>
      </Column>
      <ScoreRing score={score} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 15, marginRight: -2 },
  note: { flexShrink: 1 },
  figures: { minWidth: 60 },
});
