import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';

export function MissingMealScreen({ leading }: { leading?: 'back' | 'close' }) {
  return <MissingRecordScreen title="This meal is gone" leading={leading} />;
}
