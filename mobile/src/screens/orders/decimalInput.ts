import Big from 'big.js';

export interface Separators {
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

/** True for text such as "2.125" on a decimal-comma phone, which may mean 2125 or 2.125. */
export function isAmbiguousInput(text: string, { decimalSeparator }: Separators): boolean {
  return decimalSeparator === ',' && /^[1-9]\d{0,2}\.\d{3}$/.test(text.trim());
}

/**
 * Parses typed text exactly, in the phone's number format. Returns null for anything else: on a
 * US phone "1,5" is not a number, because a grouping separator must precede three digits. An
 * unambiguous decimal point is valid on every phone: the app prints one, and some keypads have no comma.
 */
export function parseDecimalInput(text: string, separators: Separators): Big | null {
  if (isAmbiguousInput(text, separators)) return null;
  if (/^\d+\.\d*$|^\.\d+$/.test(text.trim())) return new Big(`0${text.trim()}0`);
  const [integer = '', fraction = '', ...extraParts] = normalizeSpaces(text.trim()).split(
    separators.decimalSeparator ?? '.',
  );
  const groups = integer.split(normalizeSpaces(separators.digitGroupingSeparator ?? ','));
  const integerPattern = groups.length > 1 ? /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/ : /^\d*$/;
  const digits = groups.join('');
  const isValid =
    extraParts.length === 0 &&
    /^\d+$/.test(digits + fraction) &&
    integerPattern.test(groups.join('_'));
  return isValid ? new Big(`0${digits}.${fraction}0`) : null;
}

export function formatDecimalInput(value: Big, { decimalSeparator }: Separators): string {
  return value.toFixed().replace('.', decimalSeparator ?? '.');
}

/** Several locales group digits with a no-break space, which keyboards type as a plain one. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}
