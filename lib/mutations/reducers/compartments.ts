import { LIMITS } from '@/constants/limits';
import { findCompartment } from '@/lib/domain/locations';
import type { Command, CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { mergeEdit } from '@/lib/mutations/edits';
import { RejectionError } from '@/lib/mutations/rejections';
import { rejectDuplicateName } from '@/lib/mutations/steps/rejectDuplicateName';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { sortByIds } from '@/lib/mutations/steps/sortByIds';

export function addCompartment(
  draft: Draft,
  { freezer_id, compartment }: CommandArguments['addCompartment'],
): void {
  const freezer = requireRecord(draft, 'freezers', freezer_id);
  if (findCompartment(freezer, compartment.id)) return;
  if (freezer.compartments.length >= LIMITS.compartmentCount) {
    throw new RejectionError('compartmentLimit');
  }
  rejectDuplicateName(freezer.compartments, compartment, 'duplicateCompartmentName');
  draft.putRecord('freezers', { ...freezer, compartments: [...freezer.compartments, compartment] });
}

export function renameCompartment(
  draft: Draft,
  input: CommandArguments['renameCompartment'],
): Command | void {
  const freezer = requireRecord(draft, 'freezers', input.freezer_id);
  const compartment = findCompartment(freezer, input.compartment_id);
  if (!compartment) throw new RejectionError('compartmentNotFound');

  const record = { ...compartment, updated_at: freezer.updated_at };
  const { changedFields, lostEdit } = mergeEdit(record, input.edit, draft.context.editedAt);
  if (lostEdit) return { type: 'renameCompartment', arguments: input };
  if (!changedFields) return;

  const renamed = { ...compartment, ...changedFields };
  rejectDuplicateName(freezer.compartments, renamed, 'duplicateCompartmentName');
  const compartments = freezer.compartments.map((each) => (each === compartment ? renamed : each));
  draft.putRecord('freezers', { ...freezer, compartments });
}

export function reorderCompartments(
  draft: Draft,
  { freezer_id, compartment_ids }: CommandArguments['reorderCompartments'],
): void {
  const freezer = requireRecord(draft, 'freezers', freezer_id);
  const compartments = sortByIds(freezer.compartments, compartment_ids);
  draft.putRecord('freezers', { ...freezer, compartments });
}

/** Rewrites no item, because an unknown compartment id reads as no compartment. */
export function deleteCompartment(
  draft: Draft,
  { freezer_id, compartment_id }: CommandArguments['deleteCompartment'],
): void {
  const freezer = draft.findRecord('freezers', freezer_id);
  if (!freezer || !findCompartment(freezer, compartment_id)) return;
  const compartments = freezer.compartments.filter(({ id }) => id !== compartment_id);
  draft.putRecord('freezers', { ...freezer, compartments });
}
