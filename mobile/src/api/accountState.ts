import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export const ACCOUNT_STATE_KEY = 'account-state';

/**
 * JSON state that never leaves the phone, such as recent searches or a draft. It lives in the
 * query cache, so it survives a restart and is deleted at sign-out.
 */
export function useAccountState<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({ queryKey: [ACCOUNT_STATE_KEY, name], queryFn: skipToken });
  const setValue = useCallback(
    (value: Value) => void queryClient.setQueryData([ACCOUNT_STATE_KEY, name], value),
    [queryClient, name],
  );
  return [data === undefined ? defaultValue : data, setValue];
}
