import { LIMITS } from '@/constants/limits';
import type { Command, CommandArguments } from '@/lib/mutations/commands';
import type { Draft, RecordContent } from '@/lib/mutations/Draft';
import { mergeEdit } from '@/lib/mutations/edits';
import { RejectionError } from '@/lib/mutations/rejections';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { resolveFoodType } from '@/lib/mutations/steps/resolveFoodType';

function putUniqueRule(draft: Draft, rule: RecordContent<'stockRules'>): void {
  const hasDuplicate = draft
    .listRecords('stockRules')
    .some(
      ({ id, food_type_id, unit }) =>
        id !== rule.id && food_type_id === rule.food_type_id && unit === rule.unit,
    );
  if (hasDuplicate) throw new RejectionError('duplicateStockRule');
  draft.putRecord('stockRules', rule);
}

export function createStockRule(
  draft: Draft,
  { id, food, fields }: CommandArguments['createStockRule'],
): void {
  if (draft.findRecord('stockRules', id)) return;
  if (draft.countRecords('stockRules') >= LIMITS.stockRuleCount) {
    throw new RejectionError('stockRuleLimit');
  }
  putUniqueRule(draft, { ...fields, id, food_type_id: resolveFoodType(draft, food).id });
}

export function editStockRule(
  draft: Draft,
  { stock_rule_id, edit }: CommandArguments['editStockRule'],
): Command | void {
  const rule = requireRecord(draft, 'stockRules', stock_rule_id);
  const { changedFields, lostEdit } = mergeEdit(rule, edit, draft.context.editedAt, [
    ['min_quantity', 'unit'],
  ]);
  if (changedFields) putUniqueRule(draft, { ...rule, ...changedFields });
  if (lostEdit) return { type: 'editStockRule', arguments: { stock_rule_id, edit } };
}

export function deleteStockRule(
  draft: Draft,
  { stock_rule_id }: CommandArguments['deleteStockRule'],
): void {
  const rule = draft.findRecord('stockRules', stock_rule_id);
  if (rule) draft.deleteRecord('stockRules', rule);
}
