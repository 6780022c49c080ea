import { useState } from 'react';

import { useInvalidate } from '../../api/refresh';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { DataTopic } from './DataTopic';
import { RecordTopic } from './RecordTopic';
import { ScoreTopic } from './ScoreTopic';
import { TargetTopic } from './TargetTopic';

const TOPICS = [
  { value: 'score', label: 'Score', Content: ScoreTopic },
  { value: 'record', label: 'Track record', Content: RecordTopic },
  { value: 'target', label: 'Smart target', Content: TargetTopic },
  { value: 'data', label: 'Data', Content: DataTopic },
] as const;

export function MethodologyScreen({ route }: ScreenProps<'Methodology'>) {
  const [topicName, setTopicName] = useState(route.params?.topic);
  const refreshStatistics = useInvalidate('stats', 'market');
  const topic = TOPICS.find(({ value }) => value === topicName) ?? TOPICS[0];
  return (
    <Screen header={<Header title="Methodology" />}>
      <UnderlineTabs options={TOPICS} value={topic.value} onChange={setTopicName} />
      <ScrollContent
        key={topic.value}
        onRefresh={refreshStatistics}
        contentStyle={{ paddingTop: spacing.lg }}
      >
        <topic.Content />
        <Notice
          title="Research, not investment advice"
          message="Scores and targets know nothing about your situation. Past performance is no guarantee of future results, and you can lose money."
        />
      </ScrollContent>
    </Screen>
  );
}
