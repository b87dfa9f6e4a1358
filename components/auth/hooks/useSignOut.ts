import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';

/** Returns a function that signs out. With a `warning` about lost edits, it asks first. */
export function useSignOut() {
  const session = useSession();
  const askConfirmation = useConfirm();
  const runRequestWithToast = useRequestWithToast();

  return async function signOut(warning: string | null): Promise<void> {
    const isConfirmed =
      warning === null ||
      (await askConfirmation({
        title: 'Sign out?',
        message: warning,
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) await runRequestWithToast(session.signOut);
  };
}
