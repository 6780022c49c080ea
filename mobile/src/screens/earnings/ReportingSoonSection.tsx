export function ReportingSoonSection() {
  return null;
}
