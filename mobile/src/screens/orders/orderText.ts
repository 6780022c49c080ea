import type { Order, OrderState } from '../../api/orders';
import { formatCount, formatMoney, formatPrice, MISSING_VALUE } from '../../format/number';
import type { ColorName } from '../../theme';
import type { OrderSide, OrderTerms } from './orderRules';

export const SIDE_LABELS: Record<OrderSide, string> = { buy: 'Buy', sell: 'Sell' };

export const ESTIMATE_LABELS: Record<OrderSide, string> = {
  buy: 'Estimated cost',
  sell: 'Estimated proceeds',
};

export const STATE_STYLES: Record<OrderState, { label: string; color: ColorName }> = {
  pending: { label: 'Pending', color: 'warning' },
  submitted: { label: 'Submitted', color: 'primary' },
  partially_filled: { label: 'Partly filled', color: 'primary' },
  filled: { label: 'Filled', color: 'positive' },
  cancelled: { label: 'Cancelled', color: 'textSecondary' },
  rejected: { label: 'Rejected', color: 'negative' },
};

/** An executed price or amount with every decimal that it has: "149.997" → "$149.997". */
export function formatExactMoney(value: string | null): string {
  if (value === null) return MISSING_VALUE;
  return formatMoney(value, { digits: Math.max(2, value.split('.')[1]?.length ?? 0) });
}

/** "Market" or "Limit $150.00". */
export function describeOrderType({ limitPrice }: Pick<OrderTerms, 'limitPrice'>): string {
  return limitPrice === null ? 'Market' : `Limit ${formatPrice(limitPrice)}`;
}

/** "Buy 10 shares of AAPL". */
export function describeOrder({ side, qty }: Pick<OrderTerms, 'side' | 'qty'>, ticker: string) {
  return `${SIDE_LABELS[side]} ${formatCount(qty, 'share')} of ${ticker}`;
}

export function explainOrderState(order: Order): string {
  const { brokerName } = order.connection;
  const fill = `${formatCount(order.filledQty, 'share')} ${order.side === 'buy' ? 'bought' : 'sold'}`;
  switch (order.state) {
    case 'pending':
      return `${brokerName} hasn't confirmed this order yet. We keep checking, so don't place it again.`;
    case 'submitted':
      return order.limitPrice === null
        ? `${brokerName} has your order. It fills at the market price.`
        : `${brokerName} has your order. It fills only at ${formatPrice(order.limitPrice)} or better.`;
    case 'partially_filled':
      return `${fill} so far. The rest is still open.`;
    case 'filled':
      return `${fill} at an average of ${formatExactMoney(order.averageFillPrice)}.`;
    case 'cancelled':
    case 'rejected':
      return Number(order.filledQty) > 0 ? `${fill} before it closed.` : 'No shares were traded.';
  }
}
