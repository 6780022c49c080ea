import { getErrorMessage } from '../../api/errorMessages';
import { isTransientError } from '../../api/errors';
import { useShowToast } from '../../components/Toast';

/** Returns a handler that offers `retry` in a toast for a transient error and ignores other errors. */
export function useRetryToast(): (error: unknown, retry: () => void) => void {
  const showToast = useShowToast();
  return (error, retry) => {
    if (isTransientError(error))
      showToast({ message: getErrorMessage(error), action: { label: 'Retry', onPress: retry } });
  };
}

/** The text to show beside a field for an error that the user must correct. */
export function getRefusalMessage(error: unknown): string | null {
  return error && !isTransientError(error) ? getErrorMessage(error) : null;
}
