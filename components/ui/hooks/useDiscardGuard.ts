import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { closeRoute } from '@/components/ui/closeRoute';
import { useConfirm } from '@/components/ui/hooks/useConfirm';

/**
 * Asks before the route is removed while `isDirty`: by its close button, a swipe or Android's back
 * button. Returns a function that leaves without asking, by default to the previous route.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function leaveWithoutAsking(navigate: () => void = closeRoute) {
    isLeavingAllowed.current = true;
    navigate();
  };
}
