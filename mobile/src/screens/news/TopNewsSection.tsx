export function TopNewsSection() {
  return null;
}
