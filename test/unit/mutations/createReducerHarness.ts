import { applyMutation } from '@/lib/mutations/applyMutation';
import { createUndoCommands } from '@/lib/mutations/commandBuilders';
import { mutationSchema } from '@/lib/mutations/commands';
import { buildHouseholdData } from '@/test/support/builders';

/** Applies commands to seeded records, whose `updated_at` is 1000. */
export function createReducerHarness(records = {}) {
  const data = buildHouseholdData(records);
  let mutationCount = 0;

  function runCommand(type, input, editedAt = 2000) {
    mutationCount += 1;
    const mutation = mutationSchema.parse({
      id: `mutation-${mutationCount}`,
      type,
      arguments: input,
      edited_at: editedAt,
    });
    const result = applyMutation(data, mutation, 'member');
    for (const [name, changedRecords] of Object.entries(result.changes ?? {})) {
      for (const record of changedRecords) {
        if (record.is_deleted) data[name].delete(record.id);
        else data[name].set(record.id, record);
      }
    }
    return { ...result, mutation };
  }

  /** Returns the result of the last command. */
  function runCommands(commands) {
    return commands.map((command) => runCommand(command.type, command.arguments)).at(-1);
  }

  function undoCommand({ mutation }) {
    return runCommands(createUndoCommands(mutation));
  }

  return { data, runCommand, runCommands, undoCommand };
}

export function buildRemoval(quantity, { unit = 'pack', reason = 'taken_out' } = {}) {
  return { reason, amounts: [{ item_id: 'beef', quantity, unit }] };
}
