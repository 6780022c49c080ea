import type { Connection } from '../../api/connections';

/** "A12345678" → "••5678". */
export function formatAccountId(accountId: string): string {
  return `••${accountId.slice(-4)}`;
}

export function describeConnection({ brokerName, accountId }: Connection): string {
  return `${brokerName} ${formatAccountId(accountId)}`;
}
