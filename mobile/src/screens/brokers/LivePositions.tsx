import Wallet from 'lucide-react-native/icons/wallet';

import type { LiveAccount } from '../../api/connections';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useShowToast } from '../../components/Toast';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { PositionRow } from '../portfolio/PositionRow';

export function LivePositions({ account, isStale }: { account: LiveAccount; isStale: boolean }) {
  const openSearch = useOpenSearch();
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
              onPress: openSearch,
            }}
          />
        </Card>
      ) : (
        <ListCard>
          {account.positions.map(({ ticker, company, ...position }) => (
            <PositionRow
              key={ticker}
              company={company ?? { ticker, name: ticker }}
              position={position}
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
