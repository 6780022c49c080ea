import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { type BandStatistics, useBandStatisticsQuery } from '../../api/scores';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { spacing, useTheme } from '../../theme';
import { buildBarScale } from './barScale';
import { listBands } from './trackRecordText';

const CHART_HEIGHT = 32;
const CHART_WIDTH = 61;

/** A link that works without its data: the Track record screen shows the error or empty state. */
export function TrackRecordCard() {
  const navigation = useNavigation();
  const { data, isLoading } = useBandStatisticsQuery();
  return (
    <Card onPress={() => navigation.navigate('TrackRecord')} style={styles.card}>
      <Column fill>
        <Text variant="bodyStrong">How have high scores done?</Text>
        <Text variant="caption" color="textTertiary">
          {describeCoverage(data)}, band by band
        </Text>
      </Column>
      {isLoading && <Skeleton width={CHART_WIDTH} height={CHART_HEIGHT} />}
      {data && <BandColumns statistics={data} />}
      <Icon icon={ChevronRight} size={16} color="textTertiary" />
    </Card>
  );
}

function describeCoverage(statistics: BandStatistics | undefined): string {
  if (!statistics) return 'Past returns';
  return statistics.isFiveYears
    ? 'Five years of returns'
    : `Returns since ${formatDate(statistics.startDate, 'month')}`;
}

function BandColumns({ statistics }: { statistics: BandStatistics }) {
  const { colors } = useTheme();
  const bands = listBands(statistics).reverse();
  const getExtent = buildBarScale(bands.map(({ record }) => record.annualizedPct));
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={styles.chart}>
      {bands.map(({ label, color, record }) => {
        const { start, length } = getExtent(record.annualizedPct);
        return (
          <View
            key={label}
            style={[
              styles.column,
              {
                backgroundColor: colors[color],
                height: length * CHART_HEIGHT,
                marginBottom: start * CHART_HEIGHT,
              },
            ]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chart: { width: CHART_WIDTH, height: CHART_HEIGHT },
  column: { flex: 1, minHeight: 2, borderRadius: 3 },
});
