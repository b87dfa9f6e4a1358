import { useToast } from '@/components/ui/hooks/useToast';
import { useRequest } from '@/hooks/useRequest';

/** Like `useRequest`, for an action with no form to show its outcome in. */
export function useRequestWithToast() {
  const runRequest = useRequest();
  const showToast = useToast();

  return async (sendRequest: () => Promise<unknown>, successMessage?: string) => {
    const hasSucceeded = await runRequest(sendRequest, (message) => showToast({ message }));
    if (hasSucceeded && successMessage) showToast({ message: successMessage });
  };
}
