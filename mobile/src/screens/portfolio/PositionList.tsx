import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';

import type { PracticePortfolio } from '../../api/practice';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { PositionRow } from './PositionRow';

export function PositionList({ portfolio }: { portfolio: PracticePortfolio }) {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const { positions, startedAt } = portfolio;
  const historyAction = { label: 'History', onPress: () => navigation.navigate('PracticeHistory') };
  return (
    <Section title="Positions" action={startedAt ? historyAction : undefined}>
      {positions.length === 0 ? (
        <Card>
          <EmptyState
            icon={Wallet}
            title="No positions yet"
            message="Pick a company and tap Practice trade. The cash is virtual, the prices are the market's."
            action={{
              label: 'Find a company',
              onPress: openSearch,
            }}
          />
        </Card>
      ) : (
        <ListCard>
          {positions.map(({ company, ...position }) => (
            <PositionRow key={company.ticker} company={company} position={position} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
