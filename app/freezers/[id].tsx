import { useLocalSearchParams } from 'expo-router';

import { CompartmentsSection } from '@/components/freezers/CompartmentsSection';
import { FreezerActions } from '@/components/freezers/FreezerActions';
import { FreezerSummary } from '@/components/freezers/FreezerSummary';
import { OwnerOnlyNotice } from '@/components/freezers/OwnerOnlyNotice';
import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useIsOwner, useRecords } from '@/hooks/useHousehold';

export default function FreezerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const freezer = useRecords('freezers').get(id);
  const isOwner = useIsOwner();

  if (!freezer) return <MissingRecordScreen title="This freezer is gone" />;
  return (
    <ScrollScreen header={<StackHeader title={freezer.name} />}>
      {!isOwner && <OwnerOnlyNotice />}
      <FreezerSummary freezerId={id} />
      <CompartmentsSection freezer={freezer} />
      {isOwner && <FreezerActions freezer={freezer} />}
    </ScrollScreen>
  );
}
