import type { PracticePortfolio } from '../../api/practice';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { formatMarketDate } from '../../format/date';
import { formatPercentChange, getChangeColor } from '../../format/number';

export function IndexComparison({ portfolio }: { portfolio: PracticePortfolio }) {
  const { gainPct, benchmarkGainPct, startedAt } = portfolio;
  return (
    <Section title="Against the market" note={`Since ${formatMarketDate(startedAt)}`}>
      <Row gap="sm">
        <StatTile
          label="Your portfolio"
          value={formatPercentChange(gainPct)}
          valueColor={getChangeColor(gainPct)}
        />
        <StatTile
          label="Index, with dividends"
          value={formatPercentChange(benchmarkGainPct)}
          valueColor={getChangeColor(benchmarkGainPct)}
        />
      </Row>
    </Section>
  );
}
