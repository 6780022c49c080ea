export function EarningsSection(_props: { ticker: string }) {
  return null;
}
