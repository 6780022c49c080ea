import { usePracticeQuery, usePracticeValuesQuery } from '../../api/practice';
import { useInvalidate } from '../../api/refresh';
import { Card } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollContent } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { formatMoney, formatNumber } from '../../format/number';
import { getScoreBand } from '../../format/score';
import { radius } from '../../theme';
import { IndexComparison } from './IndexComparison';
import { PositionList } from './PositionList';
import { PracticeValue } from './PracticeValue';
import { ResetButton } from './ResetButton';

export function PracticePortfolio() {
  const portfolioQuery = usePracticeQuery();
  const valuesQuery = usePracticeValuesQuery();
  return (
    <ScrollContent onRefresh={useInvalidate('practice')}>
      <QueryBoundary query={portfolioQuery} skeleton={<PortfolioSkeleton />}>
        {(portfolio) => (
          <>
            <PracticeValue portfolio={portfolio} values={valuesQuery.data?.items} />
            <Card>
              <Row justify="space-between" gap="sm">
                <Stat label="Cash" value={formatMoney(portfolio.cash)} />
                <Stat label="Invested" value={formatMoney(portfolio.investedValue)} />
                <Stat
                  label="Avg. score"
                  value={formatNumber(portfolio.averageScore)}
                  valueColor={
                    portfolio.averageScore === null
                      ? 'textTertiary'
                      : getScoreBand(portfolio.averageScore).color
                  }
                />
              </Row>
            </Card>
            <PositionList portfolio={portfolio} />
            {portfolio.startedAt !== null && (
              <>
                <IndexComparison portfolio={portfolio} />
                <ResetButton startingCash={portfolio.startingCash} />
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollContent>
  );
}

function PortfolioSkeleton() {
  return (
    <>
      <Column gap="sm">
        <Skeleton width={72} height={12} />
        <Skeleton width={220} height={36} />
        <Skeleton width={180} />
      </Column>
      <Skeleton height={112} borderRadius={radius.lg} />
      <Skeleton height={68} borderRadius={radius.lg} />
      <SkeletonRows count={3} />
    </>
  );
}
