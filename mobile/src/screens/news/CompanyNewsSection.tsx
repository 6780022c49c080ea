export function CompanyNewsSection(_props: { ticker: string }) {
  return null;
}
