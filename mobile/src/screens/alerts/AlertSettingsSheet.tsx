export function AlertSettingsSheet(_props: {
  ticker: string;
  isOpen: boolean;
  onClose: () => void;
}) {
  return null;
}
