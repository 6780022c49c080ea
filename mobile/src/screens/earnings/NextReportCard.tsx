import Calendar from 'lucide-react-native/icons/calendar';

import type { EarningsQuarter } from '../../api/earnings';
import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { getChangeColor } from '../../format/number';
import { describeGrowth, formatFigure, type Metric, selectFigures } from './metrics';
import { describeCountdown, describeReportTime } from './reportText';

interface Props {
  report: EarningsQuarter;
  dayCount: number;
}

export function NextReportCard({ report, dayCount }: Props) {
  return (
    <Card gap="md">
      <Row accessible gap="md">
        <IconTile icon={Calendar} size={44} />
        <Column fill>
          <Row justify="space-between" wrap>
            <Text variant="heading">{formatDate(report.reportDate, 'weekday')}</Text>
            <Tag label={describeCountdown(dayCount)} color="primary" />
          </Row>
          <Text variant="caption" color="textTertiary">
            {describeReportTime(report.reportTime)} · {formatDate(report.period, 'month')} quarter
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row align="flex-start" gap="md">
        <Estimate label="Expected per share" report={report} metric="eps" />
        <Estimate label="Expected revenue" report={report} metric="revenue" />
      </Row>
    </Card>
  );
}

interface EstimateProps {
  label: string;
  report: EarningsQuarter;
  metric: Metric;
}

function Estimate({ label, report, metric }: EstimateProps) {
  const { estimate, yearAgo, growthPct } = selectFigures(report, metric);
  return (
    <Column fill>
      <Stat label={label} value={formatFigure(estimate, metric)} valueVariant="figureMedium" />
      <Text variant="footnote" color="textTertiary">
        {estimate === null && 'No estimate yet'}
        {growthPct !== null && (
          <Text variant="figureTiny" color={getChangeColor(growthPct)}>
            {describeGrowth(report, metric)}{' '}
          </Text>
        )}
        {estimate !== null &&
          yearAgo !== null &&
          (growthPct === null ? `${formatFigure(yearAgo, metric)} a year ago` : 'on a year ago')}
      </Text>
    </Column>
  );
}
