export function AnalystsSection(_props: { ticker: string }) {
  return null;
}
