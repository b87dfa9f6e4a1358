import { findByName } from '@/lib/domain/normalizeName';
import { type Rejection, RejectionError } from '@/lib/mutations/rejections';

interface NamedRecord {
  id: string;
  name: string;
}

/** Rejects the mutation when a record other than `candidate` has the same normalized name. */
export function rejectDuplicateName(
  records: readonly NamedRecord[],
  candidate: NamedRecord,
  rejection: Rejection,
): void {
  const nameMatch = findByName(records, candidate.name);
  if (nameMatch && nameMatch.id !== candidate.id) throw new RejectionError(rejection);
}
