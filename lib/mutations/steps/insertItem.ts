import { LIMITS } from '@/constants/limits';
import type { Draft, RecordContent } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';

export function insertItem(draft: Draft, item: RecordContent<'items'>): void {
  requireRecord(draft, 'freezers', item.freezer_id);
  if (draft.countRecords('items') >= LIMITS.itemCount) throw new RejectionError('itemLimit');
  draft.putRecord('items', item);
}
