import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { closeRoute } from '@/components/ui/closeRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';

interface MissingRecordScreenProps {
  title: string;
  message?: string;
  leading?: 'back' | 'close';
}

/** Stands in for a route whose record has not loaded yet, or has been deleted. */
export function MissingRecordScreen({
  title,
  message = 'Someone may have deleted it.',
  leading = 'back',
}: MissingRecordScreenProps) {
  const isLoaded = useHousehold((state) => state.isLoaded);

  return (
    <ScrollScreen header={<StackHeader leading={leading} />}>
      {isLoaded ? (
        <EmptyState
          artworkId="magnifying-glass-tilted-left"
          title={title}
          message={message}
          action={{ label: 'Go back', onPress: closeRoute }}
        />
      ) : (
        <HouseholdLoadingState />
      )}
    </ScrollScreen>
  );
}
