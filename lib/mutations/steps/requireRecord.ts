import type { CollectionName, RecordTypes } from '@/lib/domain/records/householdData';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';

const NOT_FOUND_REJECTIONS = {
  freezers: 'freezerNotFound',
  foodTypes: 'foodTypeNotFound',
  items: 'itemNotFound',
  mealPlans: 'mealNotFound',
  stockRules: 'stockRuleNotFound',
} as const;

/** A delete wins over an edit: the edit of a missing record is rejected. */
export function requireRecord<Name extends Exclude<CollectionName, 'itemEvents'>>(
  draft: Draft,
  name: Name,
  id: string,
): RecordTypes[Name] {
  const record = draft.findRecord(name, id);
  if (!record) throw new RejectionError(NOT_FOUND_REJECTIONS[name]);
  return record;
}
