import Ban from 'lucide-react-native/icons/ban';

import { type CompanyDetail, useCompanyQuery } from '../../api/companies';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { LiveTicket } from './LiveTicket';
import { PracticeTicket } from './PracticeTicket';
import type { TradableCompany } from './Ticket';
import { TicketFrame } from './TicketFrame';

function isTradable(company: CompanyDetail): company is TradableCompany {
  return company.lastPrice !== null && company.delistedOn === null;
}

export function OrderTicketScreen({ route, navigation }: ScreenProps<'OrderTicket'>) {
  const { ticker, mode, side = 'buy' } = route.params;
  const query = useCompanyQuery(ticker);

  if (query.data && isTradable(query.data)) {
    const ModeTicket = mode === 'live' ? LiveTicket : PracticeTicket;
    // A deep link can change the ticker of a mounted screen; the key discards the draft.
    return <ModeTicket key={ticker} company={query.data} initialSide={side} />;
  }

  const notTradable = (
    <Card>
      <EmptyState
        icon={Ban}
        iconColor="textTertiary"
        title={`${ticker} can't be traded`}
        message="It isn't listed, or it has no price."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Card>
  );
  const skeleton = (
    <>
      <SkeletonRows count={1} />
      <SkeletonCard height={160} />
    </>
  );
  return (
    <TicketFrame mode={mode}>
      <QueryBoundary query={query} skeleton={skeleton} notFound={notTradable}>
        {() => notTradable}
      </QueryBoundary>
    </TicketFrame>
  );
}
