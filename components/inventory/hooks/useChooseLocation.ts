import { useCallback } from 'react';

import type { ChoiceOption } from '@/components/ui/ChoiceSheet';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { isAtLocation } from '@/lib/domain/inventory/isAtLocation';
import { formatLocation, sortFreezers } from '@/lib/domain/locations';
import type { Freezer } from '@/lib/domain/records/freezer';
import type { ItemLocation } from '@/lib/domain/records/item';

/** With more locations than this, the freezer is chosen in a step of its own. */
const MAX_OPTION_COUNT = 14;

function listLocationOptions(freezer: Freezer): ChoiceOption<ItemLocation>[] {
  const compartmentIds = [...freezer.compartments.map(({ id }) => id), null];
  return compartmentIds.map((compartmentId) => ({
    value: { freezer_id: freezer.id, compartment_id: compartmentId },
    label: formatLocation(freezer, compartmentId, ' · '),
    subtitle: compartmentId === null && compartmentIds.length > 1 ? 'No compartment' : undefined,
    icon: compartmentId === null ? 'snow-outline' : 'cube-outline',
  }));
}

/** Returns a function that asks for a freezer and a compartment, and marks `current`. */
export function useChooseLocation() {
  const householdClient = useHouseholdClient();
  const chooseOption = useChoice();

  return useCallback(
    async (current?: ItemLocation, title = 'Where?'): Promise<ItemLocation | null> => {
      const freezersById = householdClient.store.getState().data.freezers;
      const freezers = sortFreezers(freezersById.values());
      let options = freezers.flatMap(listLocationOptions);

      if (freezers.length > 1 && options.length > MAX_OPTION_COUNT) {
        const freezer = await chooseOption({
          title,
          options: freezers.map((value) => ({ value, label: value.name, icon: 'snow-outline' })),
          selectedValue: current && freezersById.get(current.freezer_id),
        });
        if (!freezer) return null;
        options = listLocationOptions(freezer);
        if (options.length === 1) return { freezer_id: freezer.id, compartment_id: null };
      }

      const selectedOption =
        current && options.find(({ value }) => isAtLocation(current, value, freezersById));
      return chooseOption({ title, options, selectedValue: selectedOption?.value });
    },
    [householdClient, chooseOption],
  );
}
