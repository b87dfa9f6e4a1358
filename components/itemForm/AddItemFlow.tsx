import { useState } from 'react';

import { AddItemForm } from '@/components/itemForm/AddItemForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { usePreferencesStore } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useTime';
import { createNewItemValues } from '@/lib/itemForm/initialValues';

/** Shows a new form for each item. `routeParams` fill only the first one. */
export function AddItemFlow({ routeParams }: { routeParams: object }) {
  const { createId } = useServices();
  const { store } = useHouseholdClient();
  const preferencesStore = usePreferencesStore();
  const formatter = useFormatter();
  const today = useToday();

  function createFormProps(params: object, frozenOn: string) {
    const { data } = store.getState();
    const { lastLocation } = preferencesStore.getState().preferences;
    const context = { data, lastLocation, frozenOn, formatter, createId };
    return { itemId: createId(), initialValues: createNewItemValues(params, context) };
  }

  const [formProps, setFormProps] = useState(() => createFormProps(routeParams, today));

  return (
    <AddItemForm
      key={formProps.itemId}
      {...formProps}
      onAddMore={(frozenOn) => setFormProps(createFormProps({}, frozenOn))}
    />
  );
}
