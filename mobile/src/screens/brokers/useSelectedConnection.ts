import { useAccountState } from '../../api/accountState';
import type { Connection } from '../../api/connections';

/**
 * The account that the portfolio shows and the ticket trades from. The default ignores the
 * status, so that an expiry never moves an order in progress to another account.
 */
export function useSelectedConnection(
  connections: Connection[],
): [Connection | undefined, (id: string) => void] {
  const [selectedId, setSelectedId] = useAccountState<string | null>('selected-connection', null);
  return [connections.find(({ id }) => id === selectedId) ?? connections.at(0), setSelectedId];
}
