import { useCallback } from 'react';

import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { useToast } from '@/components/ui/hooks/useToast';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { createUndoCommands } from '@/lib/mutations/commandBuilders';
import type { Command } from '@/lib/mutations/commands';
import type { Rejection } from '@/lib/mutations/rejections';

interface RunOptions {
  /** Shown in a toast after saving, with Undo when the commands can be reversed. */
  successMessage?: string;
  /** For commands that `createUndoCommands` cannot reverse from the mutation alone. */
  undoCommands?: Command[];
  /** Replaces the toast, so that a form can show the message beside its field. */
  onRejection?: (message: string, rejection: Rejection) => void;
}

/** Returns the function that screens save through. It resolves with whether the edit was saved. */
export function useRunCommands() {
  const householdClient = useHouseholdClient();
  const checkWriteAccess = useWriteGuard();
  const showToast = useToast();

  return useCallback(
    async function runCommands(commands: Command[], options: RunOptions = {}): Promise<boolean> {
      if (!checkWriteAccess()) return false;

      const result = await householdClient.enqueueCommands(commands);
      if (result.status === 'rejected') {
        const message = REJECTION_MESSAGES[result.rejection];
        if (options.onRejection) options.onRejection(message, result.rejection);
        else showToast({ message });
        return false;
      }

      if (options.successMessage) {
        const undoCommands = options.undoCommands ?? result.mutations.flatMap(createUndoCommands);
        const undoAction = { label: 'Undo', onPress: () => void runCommands(undoCommands) };
        showToast({
          message: options.successMessage,
          action: undoCommands.length > 0 ? undoAction : undefined,
        });
      }
      return true;
    },
    [householdClient, checkWriteAccess, showToast],
  );
}
