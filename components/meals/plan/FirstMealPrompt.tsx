import { StyleSheet, View } from 'react-native';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/theme';

export function FirstMealPrompt() {
  const openForm = useOpenForm();

  return (
    <View style={styles.prompt}>
      <RowGroup>
        <ListRow
          leading={<ArtworkTile artworkId="spiral-calendar" category="meals" size={54} />}
          title="Plan your first meal"
          subtitle="Pick food from the freezer and get a reminder to thaw it."
          onPress={() => openForm('/meals/new')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
