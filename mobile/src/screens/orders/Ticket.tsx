import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CompanyDetail } from '../../api/companies';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { OfflineCaption } from '../../components/OfflineCaption';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import {
  formatCount,
  formatMoney,
  formatPercentChange,
  formatPrice,
  getChangeColor,
} from '../../format/number';
import type { TradingMode } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { KeyboardSummary } from './KeyboardSummary';
import { OrderFields } from './OrderFields';
import type { Funds, OrderSide } from './orderRules';
import { ESTIMATE_LABELS, SIDE_LABELS } from './orderText';
import { ReviewSheet } from './ReviewSheet';
import { TicketFrame } from './TicketFrame';
import type { OrderForm } from './useOrderForm';
import type { OrderReview } from './useOrderReview';

export type TradableCompany = CompanyDetail & { lastPrice: number };

interface Props {
  mode: TradingMode;
  company: TradableCompany;
  accountName: string;
  form: OrderForm;
  review: OrderReview;
  notice?: ReactNode;
  controls?: ReactNode;
  /** Replaces the Review button while the account cannot trade. */
  blockingAction?: ReactNode;
}

const SIDE_OPTIONS: Option<OrderSide>[] = [
  { value: 'buy', label: SIDE_LABELS.buy },
  { value: 'sell', label: SIDE_LABELS.sell },
];

/** The order form that practice and live trading share. */
export function Ticket(props: Props) {
  const { mode, company, accountName, form, review, notice, controls, blockingAction } = props;
  const isOnline = useIsOnline();
  const { draft, amount, funds } = form;
  const cashAfter =
    amount && funds && (draft.side === 'buy' ? amount.neg() : amount).plus(funds.cash);
  const cashName = mode === 'live' ? 'Buying power' : 'Cash';
  const footer = (
    <>
      <KeyboardSummary form={form} />
      <OfflineCaption />
      {blockingAction || (
        <Button
          label="Review order"
          isDisabled={!isOnline}
          onPress={() => review.openReview(form.validateDraft())}
        />
      )}
    </>
  );

  return (
    <TicketFrame mode={mode} footer={footer}>
      {notice}
      <CompanyCard company={company} funds={funds} />
      <Column>
        <SegmentedControl
          isStretched
          options={SIDE_OPTIONS}
          value={draft.side}
          onChange={(side) => form.updateDraft({ side })}
        />
        {controls}
      </Column>
      <Column style={mode === 'practice' && styles.spacedFields}>
        <OrderFields form={form} />
      </Column>
      <ListCard>
        <KeyValueRow label="Last price" value={formatPrice(company.lastPrice)} />
        <KeyValueRow
          label={ESTIMATE_LABELS[draft.side]}
          value={formatMoney(amount?.toFixed())}
          valueVariant="figureStrong"
        />
        {cashAfter?.gte(0) && !form.qtyError ? (
          <KeyValueRow label={`${cashName} after trade`} value={formatMoney(cashAfter.toFixed())} />
        ) : (
          <KeyValueRow label={`${cashName} available`} value={formatMoney(funds?.cash)} />
        )}
      </ListCard>
      {company.isStale && (
        <Notice
          tone="warning"
          title="Stale price"
          message={`The last price is from ${formatDate(company.asOf)}.`}
        />
      )}
      <ReviewSheet mode={mode} company={company} accountName={accountName} review={review} />
    </TicketFrame>
  );
}

function CompanyCard({ company, funds }: { company: TradableCompany; funds: Funds | undefined }) {
  const { ticker, name, logoUrl, lastPrice, changePct } = company;
  return (
    <Card accessible gap="md" style={styles.companyCard}>
      <CompanyLogo ticker={ticker} logoUrl={logoUrl} />
      <Column fill>
        <Text variant="figureStrong">{ticker}</Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {Number(funds?.heldQty) > 0 ? `You hold ${formatCount(funds?.heldQty, 'share')}` : name}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="figureStrong">{formatPrice(lastPrice)}</Text>
        <Text variant="figureSmall" color={getChangeColor(changePct)}>
          {formatPercentChange(changePct)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  companyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  spacedFields: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
