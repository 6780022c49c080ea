import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type CompanyScore, useScoreQuery } from '../../api/scores';
import { Card, Divider } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { spacing } from '../../theme';
import { FactorBar } from './FactorBar';
import { FactorLock } from './FactorLock';
import { describeRank, FACTORS, UNSCORED_MESSAGES } from './factorText';
import { PeersSection } from './PeersSection';
import { ScoreChange } from './ScoreChange';
import { ScoreHistorySection } from './ScoreHistorySection';
import { ScoreSkeleton } from './ScoreSkeleton';
import { ScoreSummary } from './ScoreSummary';

const WEIGHT_KEYS = { quality: 'q', value: 'v', growth: 'g', momentum: 'm' } as const;
const PENDING_MESSAGE = 'This company will be assessed after the next market close.';

export function ScoreSection({ ticker }: { ticker: string }) {
  const navigation = useNavigation();
  const query = useScoreQuery(ticker);
  const total = query.data?.total;
  const detailAction = query.data?.weights
    ? { label: 'Details', onPress: () => navigation.navigate('Factors', { ticker }) }
    : undefined;
  return (
    <Column gap="lg">
      <Section
        title="Score"
        asOf={query.data?.asOf}
        isStale={query.data?.isStale}
        action={detailAction}
      >
        <QueryBoundary query={query} skeleton={<ScoreSkeleton />}>
          {(score) => <ScoreCard score={score} />}
        </QueryBoundary>
      </Section>
      {typeof total === 'number' && <ScoreHistorySection ticker={ticker} total={total} />}
      {query.data && <PeersSection ticker={ticker} />}
    </Column>
  );
}

function ScoreCard({ score }: { score: CompanyScore }) {
  const navigation = useNavigation();
  const { ticker, total, unscoredReason, weights } = score;
  if (total === null) {
    return (
      <Card>
        <ScoreSummary
          score={null}
          message={unscoredReason ? UNSCORED_MESSAGES[unscoredReason] : PENDING_MESSAGE}
        />
      </Card>
    );
  }
  return (
    <Card gap="lg">
      <ScoreSummary score={total} message={`${describeRank(total, 'the companies we score')}.`}>
        <ScoreChange change={score.scoreChange} />
      </ScoreSummary>
      <Divider />
      {weights ? (
        <View style={styles.bars}>
          {FACTORS.map((factor) => {
            const subScore = score[factor];
            return (
              typeof subScore === 'number' && (
                <FactorBar
                  key={factor}
                  factor={factor}
                  score={subScore}
                  weight={weights[WEIGHT_KEYS[factor]]}
                  onPress={() => navigation.navigate('Factors', { ticker, factor })}
                />
              )
            );
          })}
        </View>
      ) : (
        <FactorLock label={`See why it scores ${total}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bars: { marginVertical: -spacing.md } });
