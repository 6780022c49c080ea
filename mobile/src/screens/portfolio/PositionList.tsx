import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';

import type { PracticePortfolio } from '../../api/practice';
import { Card, ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { formatCount, formatMoney, formatPercentChange, getChangeColor } from '../../format/number';

export function PositionList({ portfolio }: { portfolio: PracticePortfolio }) {
  const navigation = useNavigation();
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
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            }}
          />
        </Card>
      ) : (
        <ListCard>
          {positions.map(({ company, qty, marketValue, gainPct }) => (
            <CompanyRow
              key={company.ticker}
              company={company}
              subtitle={formatCount(qty, 'share')}
              value={formatMoney(marketValue)}
              detail={{ text: formatPercentChange(gainPct), color: getChangeColor(gainPct) }}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
