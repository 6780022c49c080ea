import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type CompanyDetail,
  type CompanySummary,
  type PriceRange,
  usePriceHistoryQuery,
} from '../../api/companies';
import type { ChartPoint } from '../../components/charts/series';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { spacing } from '../../theme';
import { ChartArea, ChartSkeleton } from './ChartArea';
import { PriceReadout } from './PriceReadout';

interface Props {
  company: CompanySummary;
  detail: CompanyDetail | undefined;
  /** The chart mounts only once this is true. */
  hasPainted: boolean;
}

const RANGES = (['1M', '6M', '1Y', '5Y'] as const).map((range) => ({ value: range, label: range }));

/** Everything above the section tabs. */
export const Overview = memo(function Overview({ company, detail, hasPainted }: Props) {
  const { ticker } = company;
  const [range, setRange] = useState<PriceRange>('6M');
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const historyQuery = usePriceHistoryQuery(ticker, range);
  const history = historyQuery.data;
  const points = useMemo(
    () => history?.points.map(({ date, close }) => ({ date, value: close })) ?? [],
    [history?.points],
  );

  return (
    <Column gap="xs">
      <Column gap="sm" style={styles.inset}>
        <Identity company={company} />
        <PriceReadout
          company={company}
          detail={detail}
          range={history?.range}
          points={points}
          selectedPoint={selectedPoint}
        />
      </Column>
      {hasPainted ? (
        <ChartArea
          ticker={ticker}
          query={historyQuery}
          points={points}
          onSelect={setSelectedPoint}
        />
      ) : (
        <ChartSkeleton />
      )}
      <Column gap="sm" style={styles.inset}>
        <SegmentedControl
          options={RANGES}
          value={range}
          onChange={setRange}
          variant="plain"
          isStretched
        />
        {detail?.delistedOn ? (
          <Notice
            title={`Delisted on ${formatDate(detail.delistedOn, 'long')}`}
            message="Its shares no longer trade. These are its final prices and figures."
          />
        ) : null}
      </Column>
    </Column>
  );
});

function Identity({ company }: { company: CompanySummary }) {
  const { ticker, name, exchange, sector, logoUrl } = company;
  return (
    <Row gap="md">
      <CompanyLogo ticker={ticker} logoUrl={logoUrl} />
      <Column fill>
        <Text role="heading" variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          <Text variant="figureSmall" color="textTertiary">
            {ticker}
          </Text>
          {[exchange, sector].map((label) => label && ` · ${label}`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg } });
