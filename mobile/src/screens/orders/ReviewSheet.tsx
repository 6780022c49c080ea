import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { formatMoney, formatPrice } from '../../format/number';
import type { TradingMode } from '../../navigation/routes';
import type { OrderType } from './orderRules';
import { describeOrder, describeOrderType, ESTIMATE_LABELS } from './orderText';
import type { OrderReview } from './useOrderReview';

interface Props {
  mode: TradingMode;
  company: { ticker: string; lastPrice: number };
  accountName: string;
  review: OrderReview;
}

const LIVE_ORDER_NOTES: Record<OrderType, string> = {
  market:
    "It fills at the market's next price, which may differ from the estimate. Your broker's fees aren't included.",
  limit:
    "It fills at your limit or better, or expires when the trading day ends. Your broker's fees aren't included.",
};

export function ReviewSheet({ mode, company, accountName, review }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { terms } = review;
  if (!terms) return null;
  const isLive = mode === 'live';
  const amount = new Big(terms.qty).times(terms.limitPrice ?? company.lastPrice);
  const historyAction = {
    label: 'History',
    onPress: () => navigation.navigate(isLive ? 'OrderHistory' : 'PracticeHistory'),
  };
  return (
    <ConfirmSheet
      title={describeOrder(terms, company.ticker)}
      confirmLabel={isLive ? 'Place real order' : `Confirm practice ${terms.side}`}
      cancelLabel="Edit order"
      isOpen={review.isOpen}
      isLoading={review.isSubmitting}
      isDisabled={!isOnline}
      error={review.errorMessage ?? (isOnline ? null : OFFLINE_MESSAGE)}
      errorAction={review.errorMessage && review.isOutcomeUnknown ? historyAction : undefined}
      onConfirm={review.confirmOrder}
      onClose={review.closeReview}
    >
      <ListCard>
        <KeyValueRow label="Account" value={accountName} valueVariant="bodyStrong" />
        <KeyValueRow
          label="Order type"
          value={describeOrderType(terms)}
          valueVariant="bodyStrong"
        />
        <KeyValueRow label="Last price" value={formatPrice(company.lastPrice)} />
        <KeyValueRow
          label={ESTIMATE_LABELS[terms.side]}
          value={formatMoney(amount.toFixed())}
          valueVariant="figureStrong"
        />
      </ListCard>
      {isLive ? (
        <Notice
          tone="warning"
          title="This order uses real money"
          message={LIVE_ORDER_NOTES[terms.type]}
        />
      ) : (
        <Notice
          title="No real money"
          message="This trade uses virtual cash and fills at the last price."
        />
      )}
    </ConfirmSheet>
  );
}
