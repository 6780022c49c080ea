import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Receipt from 'lucide-react-native/icons/receipt';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Lead, StepsCard } from './Explanation';

const STEPS = [
  {
    title: 'Go back in time',
    text: 'Take the companies that were in the index on that day, including those that later failed or were bought.',
  },
  {
    title: 'Score them on what was known',
    text: 'Only prices and reports published by the previous close count.',
  },
  {
    title: 'Buy each score band',
    text: 'Put the same amount in every stock at the next close, and collect the dividends.',
  },
  {
    title: 'Repeat every month',
    text: 'Then compare each band with the market, and with all the same stocks held equally.',
  },
];
const LIMITS = [
  {
    icon: FlaskConical,
    title: 'No real money was invested',
    subtitle: 'It is a replay of the past. High scores can trail the market for years.',
  },
  {
    icon: Receipt,
    title: 'Costs and taxes are left out',
    subtitle: 'Trading every month would lower each band’s return.',
  },
  {
    icon: Building,
    title: 'Index members only',
    subtitle: 'Today’s scores rank every company we cover, which is a wider group.',
  },
];

export function RecordTopic() {
  const navigation = useNavigation();
  return (
    <>
      <Card gap="lg">
        <Lead
          title="What if you had followed the scores?"
          text="We replay up to five years of history and publish the result for every band, good or bad."
        />
        <Button
          variant="tonal"
          label="See the track record"
          onPress={() => navigation.navigate('TrackRecord', undefined, { pop: true })}
        />
      </Card>
      <Section title="How we test">
        <StepsCard steps={STEPS} />
      </Section>
      <Section title="Keep in mind">
        <ListCard>
          {LIMITS.map((limit) => (
            <ListRow key={limit.title} {...limit} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
