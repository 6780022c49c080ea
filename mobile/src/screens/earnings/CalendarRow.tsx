import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { EarningsCalendarItem } from '../../api/earnings';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../format/number';
import { type ColorName, sizes, spacing } from '../../theme';
import { formatChange, OUTCOME_TEXT } from './metrics';
import { describeReportTime } from './reportText';

function describeReport(report: EarningsCalendarItem): {
  figure: string;
  detail: string;
  color: ColorName;
} {
  const { epsEstimate, epsActual, epsOutcome, epsSurprisePct, revenueActual } = report;
  if (epsActual === null && revenueActual === null) {
    return {
      figure: epsEstimate === null ? 'No estimate' : `EPS est. ${formatMoney(epsEstimate)}`,
      detail: describeReportTime(report.reportTime),
      color: 'textTertiary',
    };
  }
  const figure = formatMoney(epsActual);
  if (epsOutcome === null) return { figure, detail: 'Reported', color: 'textTertiary' };
  const { label, color } = OUTCOME_TEXT[epsOutcome];
  const hasSurprise = epsOutcome !== 'met' && epsSurprisePct !== null;
  return {
    figure: `${figure} vs ${formatMoney(epsEstimate)}`,
    detail: hasSurprise ? `${label} ${formatChange(epsSurprisePct)}` : label,
    color,
  };
}

export function CalendarRow({ report }: { report: EarningsCalendarItem }) {
  const navigation = useNavigation();
  const { ticker, name, logoUrl } = report.company;
  const { figure, detail, color } = describeReport(report);
  return (
    <Touchable
      aria-label={[ticker, name, figure, detail].join(', ')}
      onPress={() => navigation.navigate('Earnings', { ticker })}
      style={styles.row}
    >
      <CompanyLogo ticker={ticker} logoUrl={logoUrl} />
      <Column fill>
        <Text variant="figureStrong">{ticker}</Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {name}
        </Text>
      </Column>
      <Column align="flex-end" gap="xs">
        <Text variant="figureSmall">{figure}</Text>
        <Text variant="caption" color={color}>
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
});
