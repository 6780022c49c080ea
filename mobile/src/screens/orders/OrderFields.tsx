import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { Column, Row } from '../../components/Stack';
import { AmountInput } from './AmountInput';
import type { OrderForm } from './useOrderForm';

const PRESETS = [
  { label: '25%', fraction: 0.25 },
  { label: '50%', fraction: 0.5 },
  { label: 'Max', fraction: 1 },
];

/** The quantity, the limit price of a limit order, their errors and the quantity presets. */
export function OrderFields({ form }: { form: OrderForm }) {
  const { draft, qtyError, limitPriceError, updateDraft } = form;
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start">
        <AmountInput
          autoFocus
          label="Quantity"
          caption="shares"
          value={draft.qtyText}
          isInvalid={Boolean(qtyError)}
          onChangeText={(qtyText) => updateDraft({ qtyText })}
        />
        {draft.type === 'limit' && (
          <AmountInput
            label="Limit price"
            caption="limit price in USD"
            value={draft.limitPriceText}
            isInvalid={Boolean(limitPriceError)}
            onChangeText={(limitPriceText) => updateDraft({ limitPriceText })}
          />
        )}
      </Row>
      <ErrorText variant="label" align="center" message={qtyError} />
      {limitPriceError !== qtyError && (
        <ErrorText variant="label" align="center" message={limitPriceError} />
      )}
      <Row justify="center" gap="sm">
        {PRESETS.map(({ label, fraction }) => (
          <Chip
            key={label}
            label={label}
            isDisabled={!form.canApplyPreset}
            onPress={() => form.applyPreset(fraction)}
          />
        ))}
      </Row>
    </Column>
  );
}
