import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { NameForm } from '@/components/household/NameForm';
import { useRecords } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { locationNameSchema } from '@/lib/domain/records/freezer';
import type { Command } from '@/lib/mutations/commands';

/** Renames the freezer `freezerId`, or adds a freezer without that parameter. */
export default function FreezerNameScreen() {
  const { freezerId } = useLocalSearchParams<{ freezerId?: string }>();
  const { createId } = useServices();
  const [id] = useState(() => freezerId ?? createId());
  const freezer = useRecords('freezers').get(id);
  const runCommands = useRunCommands();

  function createCommand(name: string, previousName: string): Command {
    if (!freezerId) return { type: 'createFreezer', arguments: { id, name, compartments: [] } };
    const edit = { previous: { name: previousName }, next: { name } };
    return { type: 'renameFreezer', arguments: { freezer_id: id, edit } };
  }

  if (freezerId && !freezer) {
    return <MissingRecordScreen title="This freezer is gone" leading="close" />;
  }
  return (
    <NameForm
      title={freezerId ? 'Rename freezer' : 'Add freezer'}
      label="Freezer name"
      placeholder="Chest, Kitchen, Garage…"
      initialName={freezer?.name ?? ''}
      nameSchema={locationNameSchema}
      onSave={({ name, previousName, showError }) =>
        runCommands([createCommand(name, previousName)], { onRejection: showError })
      }
    />
  );
}
