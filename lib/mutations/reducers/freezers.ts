import { LIMITS } from '@/constants/limits';
import { sortFreezers } from '@/lib/domain/locations';
import type { Command, CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { mergeEdit } from '@/lib/mutations/edits';
import { RejectionError } from '@/lib/mutations/rejections';
import { rejectDuplicateName } from '@/lib/mutations/steps/rejectDuplicateName';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { sortByIds } from '@/lib/mutations/steps/sortByIds';

export function createFreezer(draft: Draft, freezer: CommandArguments['createFreezer']): void {
  if (draft.findRecord('freezers', freezer.id)) return;

  const freezers = draft.listRecords('freezers');
  if (freezers.length >= LIMITS.freezerCount) throw new RejectionError('freezerLimit');
  rejectDuplicateName(freezers, freezer, 'duplicateFreezerName');
  for (const compartment of freezer.compartments) {
    rejectDuplicateName(freezer.compartments, compartment, 'duplicateCompartmentName');
  }

  const lastSort = Math.max(-1, ...freezers.map(({ sort }) => sort));
  draft.putRecord('freezers', { ...freezer, sort: lastSort + 1 });
}

export function renameFreezer(
  draft: Draft,
  input: CommandArguments['renameFreezer'],
): Command | void {
  const freezer = requireRecord(draft, 'freezers', input.freezer_id);
  const { changedFields, lostEdit } = mergeEdit(freezer, input.edit, draft.context.editedAt);
  if (lostEdit) return { type: 'renameFreezer', arguments: input };
  if (!changedFields) return;

  const renamedFreezer = { ...freezer, ...changedFields };
  rejectDuplicateName(draft.listRecords('freezers'), renamedFreezer, 'duplicateFreezerName');
  draft.putRecord('freezers', renamedFreezer);
}

export function reorderFreezers(
  draft: Draft,
  { freezer_ids }: CommandArguments['reorderFreezers'],
): void {
  sortByIds(sortFreezers(draft.listRecords('freezers')), freezer_ids).forEach((freezer, sort) => {
    if (freezer.sort !== sort) draft.putRecord('freezers', { ...freezer, sort });
  });
}

export function deleteFreezer(
  draft: Draft,
  { freezer_id }: CommandArguments['deleteFreezer'],
): void {
  const freezer = draft.findRecord('freezers', freezer_id);
  if (!freezer) return;
  if (draft.listRecords('items').some((item) => item.freezer_id === freezer_id)) {
    throw new RejectionError('freezerNotEmpty');
  }
  if (draft.countRecords('freezers') === 1) throw new RejectionError('lastFreezer');
  draft.deleteRecord('freezers', freezer);
}
