import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { getMemberName } from '@/lib/domain/getMemberName';
import type { Item } from '@/lib/domain/records/item';

export function LastChangeCaption({ item }: { item: Item }) {
  const { formatDate } = useFormatter();
  const memberName = useHousehold((state) => getMemberName(state.members, item.updated_by));

  return (
    <AppText variant="caption" tone="secondary" align="center">
      Last changed by {memberName} on {formatDate(item.updated_at, 'medium')}
    </AppText>
  );
}
