import Big from 'big.js';

import type { Schemas } from '../../api/client';
import {
  formatDecimalInput,
  isAmbiguousInput,
  parseDecimalInput,
  type Separators,
} from './decimalInput';

export type OrderSide = Schemas['TradeSide'];
export type OrderType = Schemas['OrderType'];

export interface OrderDraft {
  side: OrderSide;
  type: OrderType;
  qtyText: string;
  limitPriceText: string;
}

/** A valid order, with decimal strings as the API takes them. */
export interface OrderTerms {
  side: OrderSide;
  type: OrderType;
  qty: string;
  limitPrice: string | null;
}

export interface Funds {
  cash: string;
  heldQty: string;
}

export interface FieldError {
  message: string;
  /** More typing may resolve the error, so it is shown only after an attempt to review. */
  isIncomplete?: boolean;
}

interface ParsedField {
  value?: Big;
  error?: FieldError;
}

interface Market {
  lastPrice: number;
  /** Undefined while unknown. The server or the broker then decides. */
  funds: Funds | undefined;
  separators: Separators;
}

const MAX_DECIMAL_PLACES = 4;
const MAX_VALUE = 1e9;

function hasMorePlaces(value: Big, placeCount: number): boolean {
  return !value.round(placeCount).eq(value);
}

function parseField(text: string, name: string, separators: Separators): ParsedField {
  if (text.trim() === '') return { error: { message: `Enter a ${name}`, isIncomplete: true } };
  if (isAmbiguousInput(text, separators)) {
    const readings = ['', ','].map((separator) => text.trim().replace('.', separator));
    return { error: { message: `Enter it as ${readings.join(' or ')}`, isIncomplete: true } };
  }
  const value = parseDecimalInput(text, separators);
  if (value === null) {
    const example = formatDecimalInput(new Big('12.5'), separators);
    return { error: { message: `Enter a ${name} like ${example}`, isIncomplete: true } };
  }
  if (value.eq(0)) return { error: { message: `Enter a ${name} above zero`, isIncomplete: true } };
  if (value.gte(MAX_VALUE)) return { error: { message: `That ${name} is too large` } };
  if (hasMorePlaces(value, MAX_DECIMAL_PLACES))
    return { error: { message: `Use at most ${MAX_DECIMAL_PLACES} decimal places` } };
  return { value };
}

function parseLimitPrice(text: string, separators: Separators): ParsedField {
  const field = parseField(text, 'limit price', separators);
  return field.value?.gte(1) && hasMorePlaces(field.value, 2)
    ? { error: { message: 'From $1, use whole cents' } }
    : field;
}

function findFundsError(side: OrderSide, qty: Big, amount: Big | undefined, funds: Funds) {
  if (side === 'buy') return amount?.gt(funds.cash) ? { message: 'Insufficient cash' } : undefined;
  return qty.gt(funds.heldQty) ? { message: "You don't hold that many shares" } : undefined;
}

export function evaluateDraft(draft: OrderDraft, { lastPrice, funds, separators }: Market) {
  const { side, type } = draft;
  const qty = parseField(draft.qtyText, 'quantity', separators);
  const price: ParsedField =
    type === 'limit'
      ? parseLimitPrice(draft.limitPriceText, separators)
      : { value: new Big(lastPrice) };
  const amount = qty.value && price.value?.times(qty.value);
  const qtyError: FieldError | undefined =
    qty.value && funds ? findFundsError(side, qty.value, amount, funds) : qty.error;
  const terms: OrderTerms | undefined =
    qty.value && price.value && !qtyError
      ? {
          side,
          type,
          qty: qty.value.toFixed(),
          limitPrice: type === 'limit' ? price.value.toFixed() : null,
        }
      : undefined;
  return { terms, amount, price: price.value, qtyError, limitPriceError: price.error };
}

/** The quantity that uses `fraction` of the cash or the holding, and never more. */
export function computePresetQty(side: OrderSide, fraction: number, price: Big, funds: Funds): Big {
  const qty =
    side === 'buy'
      ? new Big(funds.cash).times(fraction).div(price)
      : new Big(funds.heldQty).times(fraction);
  return qty.round(MAX_DECIMAL_PLACES, Big.roundDown);
}
