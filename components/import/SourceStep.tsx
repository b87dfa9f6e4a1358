import { StyleSheet, View } from 'react-native';

import { getSourceProblemMessage } from '@/components/import/importMessages';
import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import type { useImportSource } from '@/hooks/import/useImportSource';
import { useFormatter } from '@/hooks/useFormatter';

type SourceStepProps = {
  source: ReturnType<typeof useImportSource>;
  text: string;
  onChangeText: (text: string) => void;
};

export function SourceStep({ source, text, onChangeText }: SourceStepProps) {
  const formatter = useFormatter();
  const { state, loadText, loadFile, loadClipboard } = source;

  return (
    <FormScreen
      header={<StackHeader title="Import a list" leading="close" />}
      footer={
        <BottomActionBar>
          <Button label="Preview" isDisabled={text.trim() === ''} onPress={() => loadText(text)} />
        </BottomActionBar>
      }
    >
      {state.status === 'refused' ? (
        <View accessible role="alert" aria-live="polite">
          <Banner
            tone="expired"
            icon="alert-circle"
            message={getSourceProblemMessage(state.problem, formatter)}
          />
        </View>
      ) : (
        <Introduction />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text-outline" />}
          title="Choose a file"
          subtitle="CSV or TSV, saved from a spreadsheet"
          aria-label="Choose a file"
          onPress={() => void loadFile()}
        />
        <ListRow
          leading={<IconTile icon="clipboard-outline" />}
          title="Paste what you copied"
          subtitle="Cells from a spreadsheet, or a note"
          aria-label="Paste what you copied"
          onPress={() => void loadClipboard()}
        />
      </RowGroup>
      <TextField
        label="Or type your list"
        placeholder={'For example:\n2 salmon fillets\npeas 500 g'}
        hint="One food on each line. Only the name is needed."
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
    </FormScreen>
  );
}

function Introduction() {
  return (
    <View style={styles.introduction}>
      <View style={styles.pictures}>
        <ArtworkTile category="fish" size={56} style={styles.leftPicture} />
        <ArtworkTile artworkId="clipboard" category="meals" size={80} />
        <ArtworkTile category="vegetables" size={56} style={styles.rightPicture} />
      </View>
      <AppText variant="heading" align="center">
        Bring the list you already keep
      </AppText>
      <AppText variant="label" tone="secondary" align="center">
        You see every row before anything is saved.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: SPACING.md },
  pictures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
  leftPicture: { transform: [{ rotate: '-8deg' }] },
  rightPicture: { transform: [{ rotate: '8deg' }] },
  field: { marginTop: SPACING.sm },
});
