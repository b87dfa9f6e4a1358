import { FreezerRow } from '@/components/freezers/FreezerRow';
import { moveId } from '@/components/freezers/moveId';
import { OwnerOnlyNotice } from '@/components/freezers/OwnerOnlyNotice';
import { ReorderButtons } from '@/components/freezers/ReorderButtons';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { AppText } from '@/components/ui/AppText';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/hooks/useToast';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { LIMITS } from '@/constants/limits';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useFreezers } from '@/hooks/useFreezers';
import { useHousehold, useIsOwner } from '@/hooks/useHousehold';

export default function FreezersScreen() {
  const isLoaded = useHousehold((state) => state.isLoaded);
  const freezers = useFreezers();
  const isOwner = useIsOwner();
  const openForm = useOpenForm();
  const runCommands = useRunCommands();
  const refreshControl = useRefreshControl();
  const showToast = useToast();

  function addFreezer() {
    if (freezers.length < LIMITS.freezerCount) openForm('/freezers/name');
    else showToast({ message: REJECTION_MESSAGES.freezerLimit });
  }

  function moveFreezer(index: number, step: 1 | -1) {
    const freezer_ids = moveId(freezers, index, step);
    void runCommands([{ type: 'reorderFreezers', arguments: { freezer_ids } }]);
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Freezers" />}
      refreshControl={refreshControl}
      footer={
        isOwner && (
          <BottomActionBar>
            <Button icon="add" label="Add freezer" onPress={addFreezer} />
          </BottomActionBar>
        )
      }
    >
      {!isOwner && <OwnerOnlyNotice />}
      {isLoaded ? (
        <RowGroup>
          {freezers.map((freezer, index) => (
            <FreezerRow
              key={freezer.id}
              freezer={freezer}
              action={
                isOwner &&
                freezers.length > 1 && (
                  <ReorderButtons
                    name={freezer.name}
                    index={index}
                    rowCount={freezers.length}
                    onMove={(step) => moveFreezer(index, step)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      ) : (
        <HouseholdLoadingState />
      )}
      {isLoaded && isOwner && (
        <AppText variant="caption" tone="secondary" align="center">
          Tap a freezer to rename it or change its compartments.
        </AppText>
      )}
    </ScrollScreen>
  );
}
