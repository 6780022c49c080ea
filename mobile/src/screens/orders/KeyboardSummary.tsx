import { Text } from '../../components/Text';
import { formatMoney } from '../../format/number';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ESTIMATE_LABELS } from './orderText';
import type { OrderForm } from './useOrderForm';

/** Repeats the form's error, or else its estimate, while the keyboard may cover them. */
export function KeyboardSummary({ form }: { form: OrderForm }) {
  if (!useIsKeyboardVisible()) return null;
  const error = form.qtyError ?? form.limitPriceError;
  return (
    <Text variant="label" color={error ? 'negative' : 'textSecondary'} align="center">
      {error ?? `${ESTIMATE_LABELS[form.draft.side]} ${formatMoney(form.amount?.toFixed())}`}
    </Text>
  );
}
