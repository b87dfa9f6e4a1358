import { router } from 'expo-router';
import { useState } from 'react';

import { ImportProgressBanner } from '@/components/import/ImportProgressBanner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useImportProgress } from '@/hooks/import/useImportProgress';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export function ProgressStep({ itemCount }: { itemCount: number }) {
  const { formatCount } = useFormatter();
  const isPending = useImportProgress() !== null;
  const failedEdits = useHousehold((state) => state.failedEdits);
  const [earlierFailureIds] = useState(
    () => new Set(failedEdits.map(({ mutation }) => mutation.id)),
  );
  const hasRefusedRows = failedEdits.some(
    ({ mutation }) => mutation.type === 'importItems' && !earlierFailureIds.has(mutation.id),
  );
  const itemCountText = formatCount(itemCount, 'item');

  return (
    <ScrollScreen
      header={<StackHeader title="Import a list" leading="close" />}
      footer={
        <BottomActionBar>
          <Button label="Go to Inventory" onPress={() => router.dismissTo('/')} />
        </BottomActionBar>
      }
    >
      {hasRefusedRows ? (
        <EmptyState
          artworkId="warning"
          title="Some rows weren’t saved"
          message="They are kept with your unsaved changes, where you can try them again."
        />
      ) : (
        <EmptyState
          artworkId={isPending ? 'clipboard' : 'party-popper'}
          title={isPending ? `${itemCountText} saved on this phone` : `${itemCountText} imported`}
          message={
            isPending
              ? 'You can close this. Syncing carries on, even after a restart.'
              : 'Your whole household can see them.'
          }
        />
      )}
      <ImportProgressBanner />
    </ScrollScreen>
  );
}
