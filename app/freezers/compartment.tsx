import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { NameForm } from '@/components/household/NameForm';
import { useRecords } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { findCompartment } from '@/lib/domain/locations';
import { locationNameSchema } from '@/lib/domain/records/freezer';
import type { Command } from '@/lib/mutations/commands';

/** Renames the compartment `compartmentId`, or adds a compartment without that parameter. */
export default function CompartmentNameScreen() {
  const { freezerId: freezer_id, compartmentId } = useLocalSearchParams<{
    freezerId: string;
    compartmentId?: string;
  }>();
  const { createId } = useServices();
  const [id] = useState(() => compartmentId ?? createId());
  const freezer = useRecords('freezers').get(freezer_id);
  const compartment = freezer && findCompartment(freezer, id);
  const runCommands = useRunCommands();

  function createCommand(name: string, previousName: string): Command {
    if (!compartmentId) {
      return { type: 'addCompartment', arguments: { freezer_id, compartment: { id, name } } };
    }
    const edit = { previous: { name: previousName }, next: { name } };
    return { type: 'renameCompartment', arguments: { freezer_id, compartment_id: id, edit } };
  }

  if (!freezer || (compartmentId && !compartment)) {
    return <MissingRecordScreen title="This compartment is gone" leading="close" />;
  }
  return (
    <NameForm
      title={compartmentId ? 'Rename compartment' : 'Add compartment'}
      label="Compartment name"
      placeholder="Top drawer, Basket, Door…"
      initialName={compartment?.name ?? ''}
      nameSchema={locationNameSchema}
      onSave={({ name, previousName, showError }) =>
        runCommands([createCommand(name, previousName)], { onRejection: showError })
      }
    />
  );
}
