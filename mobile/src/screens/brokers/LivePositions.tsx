import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';

import type { LiveAccount } from '../../api/connections';
import { Card, ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useShowToast } from '../../components/Toast';
import { formatCount, formatMoney, formatPercentChange, getChangeColor } from '../../format/number';

export function LivePositions({ account, isStale }: { account: LiveAccount; isStale: boolean }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  return (
    <Section title="Positions" asOf={account.asOf} isStale={isStale}>
      {account.positions.length === 0 ? (
        <Card>
          <EmptyState
            icon={Wallet}
            title="No positions in this account"
            action={{
              label: 'Find a company',
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            }}
          />
        </Card>
      ) : (
        <ListCard>
          {account.positions.map(({ ticker, company, qty, marketValue, gainPct }) => (
            <CompanyRow
              key={ticker}
              company={company ?? { ticker, name: ticker }}
              subtitle={formatCount(qty, 'share')}
              value={formatMoney(marketValue)}
              detail={{ text: formatPercentChange(gainPct), color: getChangeColor(gainPct) }}
              onPress={
                company
                  ? undefined
                  : () => showToast({ message: `Fourscore doesn't cover ${ticker}.` })
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
