import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { BandStatistics } from '../../api/scores';
import { Card, Divider } from '../../components/Card';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimedValue } from '../../hooks/useTimedValue';
import { createStyles, radius, useTheme } from '../../theme';
import { type BarExtent, buildBarScale } from './barScale';
import {
  describePartialYear,
  formatReturn,
  getYearReturn,
  listAllPortfolios,
  type Portfolio,
} from './trackRecordText';

const WHOLE_PERIOD = 'all';
const LABEL_WIDTH = 74;

/** Every portfolio's return as a bar, for the whole period or one calendar year. */
export function BandReturns({ statistics }: { statistics: BandStatistics }) {
  const [period, setPeriod] = useState(WHOLE_PERIOD);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const yearOptions = statistics.benchmark.years
    .map(({ year }) => ({
      value: `${year}`,
      label: [year, describePartialYear(statistics, year)].filter(Boolean).join(', '),
    }))
    .reverse();
  const selectedYear = yearOptions.find(({ value }) => value === period);
  const rows = listAllPortfolios(statistics).map((portfolio) => ({
    portfolio,
    percent: selectedYear
      ? getYearReturn(portfolio.record, Number(period))
      : portfolio.record.annualizedPct,
  }));
  const getExtent = buildBarScale(rows.map(({ percent }) => percent ?? 0));
  const bars = rows.map((row) => (
    <ReturnBar
      key={row.portfolio.label}
      {...row}
      extent={getExtent(row.percent ?? 0)}
      zero={getExtent(0).start}
    />
  ));
  return (
    <Section
      title={`Every band · ${selectedYear?.label ?? 'per year'}`}
      action={{ label: 'By year', onPress: () => setIsSheetOpen(true) }}
    >
      <Card gap="lg">
        {bars.slice(0, statistics.bands.length)}
        <Divider />
        {bars.slice(statistics.bands.length)}
        <Text variant="caption" color="textTertiary">
          Market is the {statistics.benchmarkName}. All stocks holds every company in it in equal
          amounts, as the bands do, so it is the fairer comparison.
        </Text>
      </Card>
      <OptionSheet
        title="Period"
        isOpen={isSheetOpen}
        options={[{ value: WHOLE_PERIOD, label: 'Whole period, per year' }, ...yearOptions]}
        value={period}
        onSelect={setPeriod}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}

interface ReturnBarProps {
  portfolio: Portfolio;
  percent: number | undefined;
  extent: BarExtent;
  /** The position of zero, as a fraction of the axis. */
  zero: number;
}

function ReturnBar({ portfolio: { label, color }, percent, extent, zero }: ReturnBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const start = useTimedValue(extent.start * 100);
  const length = useTimedValue(extent.length * 100);
  const barStyle = useAnimatedStyle(() => ({ left: `${start.get()}%`, width: `${length.get()}%` }));
  return (
    <Row accessible aria-label={`${label}: ${formatReturn(percent)}`} gap="sm">
      <Text variant="figureSmall" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, barStyle]} />
        {zero > 0 && <View style={[styles.zeroLine, { left: `${zero * 100}%` }]} />}
      </View>
      <Text variant="figureSmallStrong" align="right" style={styles.figure}>
        {formatReturn(percent)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceStrong },
  bar: { position: 'absolute', height: 8, borderRadius: radius.pill },
  zeroLine: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 1,
    backgroundColor: colors.textTertiary,
  },
  figure: { minWidth: 52 },
}));
