export function PositionSection(_props: { ticker: string }) {
  return null;
}
