import { usePracticeQuery, usePracticeTradeMutation } from '../../api/practice';
import { playHaptic } from '../../services/haptics';
import type { OrderSide } from './orderRules';
import { PracticeReceipt } from './PracticeReceipt';
import { Ticket, type TradableCompany } from './Ticket';
import { useOrderForm } from './useOrderForm';
import { useOrderReview } from './useOrderReview';

interface Props {
  company: TradableCompany;
  initialSide: OrderSide;
}

export function PracticeTicket({ company, initialSide }: Props) {
  const { ticker, lastPrice } = company;
  const { data: portfolio, isError } = usePracticeQuery();
  const tradeMutation = usePracticeTradeMutation();
  const position = portfolio?.positions.find((item) => item.company.ticker === ticker);
  const funds =
    portfolio && !isError ? { cash: portfolio.cash, heldQty: position?.qty ?? '0' } : undefined;
  const form = useOrderForm({ initialSide, lastPrice, funds });
  const review = useOrderReview({
    accountKey: 'practice',
    ticker,
    submitOrder: async ({ side, qty }, idempotencyKey) => {
      await tradeMutation.mutateAsync({ ticker, side, qty, idempotencyKey });
      playHaptic('success');
    },
  });

  if (tradeMutation.data) return <PracticeReceipt trade={tradeMutation.data} funds={funds} />;
  return (
    <Ticket mode="practice" company={company} accountName="Practice" form={form} review={review} />
  );
}
