import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FailedEditCard } from '@/components/sync/FailedEditCard';
import { closeRoute } from '@/components/ui/closeRoute';
import { Screen } from '@/components/ui/Screen';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useHousehold } from '@/hooks/useHousehold';

export default function FailedEditsScreen() {
  const failedEdits = useHousehold((state) => state.failedEdits);
  const insets = useSafeAreaInsets();

  return (
    <Screen header={<StackHeader title="Unsaved changes" />}>
      {failedEdits.length === 0 ? (
        <ScrollableEmptyState
          artworkId="check-mark-button"
          title="Nothing to review"
          message="A change that can’t be saved is kept here until you retry or discard it."
          action={{ label: 'Done', onPress: closeRoute }}
        />
      ) : (
        <FlashList
          data={failedEdits}
          keyExtractor={({ mutation }) => mutation.id}
          renderItem={({ item }) => <FailedEditCard {...item} />}
          contentContainerStyle={{
            paddingHorizontal: SPACING.gutter,
            paddingBottom: insets.bottom,
          }}
        />
      )}
    </Screen>
  );
}
