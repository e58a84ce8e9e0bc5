import { showToast } from '@/components/Toast';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows any thrown value's translated message in a warning toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ message: getErrorMessage(error), kind: 'warning' });
}
