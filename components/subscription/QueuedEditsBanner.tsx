import { Banner } from '@/components/ui/Banner';
import { useIsReadOnly } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export function QueuedEditsBanner() {
  const { formatCount } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const editCount = useHousehold((state) => state.pendingMutations.length);
  if (!isReadOnly || editCount === 0) return null;

  return (
    <Banner
      icon="cloud-upload-outline"
      message={`${formatCount(editCount, 'change is', 'changes are')} waiting on this phone and will sync once you subscribe.`}
    />
  );
}
