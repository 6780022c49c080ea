import type { FactorBreakdown, FactorDetail } from '../../api/scores';
import { Card, ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { FACTOR_TEXT, formatWeight } from './factorText';
import { MetricRow } from './MetricRow';
import { ScoreChange } from './ScoreChange';
import { ScoreSummary } from './ScoreSummary';

export function FactorMetrics({
  breakdown,
  detail,
}: {
  breakdown: FactorBreakdown;
  detail: FactorDetail;
}) {
  const { factor, score, previousScore, weight, comparedWith, metrics } = detail;
  const { label, description } = FACTOR_TEXT[factor];
  const group = comparedWith === 'market' ? 'the whole market' : (breakdown.sector ?? 'its sector');
  return (
    <>
      <Section
        title={`${label} · ${formatWeight(weight)} of the score`}
        asOf={breakdown.asOf}
        isStale={breakdown.isStale}
      >
        <Card>
          <ScoreSummary score={score} message={description}>
            <ScoreChange change={previousScore === null ? null : score - previousScore} />
          </ScoreSummary>
        </Card>
      </Section>
      <Section title={`Compared with ${group}`}>
        <ListCard>
          {metrics.map((metric) => (
            <MetricRow key={metric.key} metric={metric} comparedWith={comparedWith} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
