import { getCountryDataList } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { getLocales } from 'expo-localization';

import type { Profile } from '../../api/account';
import type { SheetOption } from '../../components/OptionSheet';

// countries-list includes these regions, which ISO 3166-1 does not assign and the API refuses.
const UNASSIGNED_COUNTRY_CODES = ['AC', 'TA', 'XK'];

const COUNTRIES = getCountryDataList().filter(
  ({ iso2 }) => !UNASSIGNED_COUNTRY_CODES.includes(iso2),
);

function sortByLabel(options: SheetOption<string>[]): SheetOption<string>[] {
  return options.sort((left, right) => left.label.localeCompare(right.label));
}

export const COUNTRY_OPTIONS = sortByLabel(
  COUNTRIES.map(({ iso2, name }) => ({ value: iso2, label: name })),
);

export const CURRENCY_OPTIONS = sortByLabel(
  [...new Set(COUNTRIES.flatMap(({ currency }) => currency.slice(0, 1)))]
    .filter((code) => !currencies[code].withdrawn)
    .map((code) => ({ value: code, label: `${currencies[code].name} (${code})` })),
);

export const EXPERIENCE_OPTIONS: SheetOption<Profile['experience']>[] = [
  { value: 'beginner', label: 'Beginner', description: "I'm new to investing" },
  { value: 'intermediate', label: 'Intermediate', description: "I've bought and sold stocks" },
  { value: 'advanced', label: 'Advanced', description: 'I trade often and read the financials' },
];

export function getCountryName(countryCode: string | null): string | undefined {
  return COUNTRY_OPTIONS.find(({ value }) => value === countryCode)?.label;
}

export function getCountryCurrency(countryCode: string | null): string {
  const code = COUNTRIES.find(({ iso2 }) => iso2 === countryCode)?.currency[0];
  return CURRENCY_OPTIONS.find(({ value }) => value === code)?.value ?? 'USD';
}

/** The phone's region, or null when it is not a country that the API accepts. */
export function getDeviceCountry(): string | null {
  const { regionCode } = getLocales()[0];
  return getCountryName(regionCode) ? regionCode : null;
}
