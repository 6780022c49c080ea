export function LivePortfolio() {
  return null;
}
