import { useState } from 'react';

import { LoadingScreen } from '@/components/household/LoadingScreen';
import { PreviewStep } from '@/components/import/PreviewStep';
import { ProgressStep } from '@/components/import/ProgressStep';
import { SourceStep } from '@/components/import/SourceStep';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import { useImportSource } from '@/hooks/import/useImportSource';
import { useHousehold } from '@/hooks/useHousehold';

export default function ImportScreen() {
  const isLoaded = useHousehold((state) => state.isLoaded);
  const source = useImportSource();
  const [text, setText] = useState('');
  const [importedItemCount, setImportedItemCount] = useState<number | null>(null);

  const hasInput = text.trim() !== '' || source.state.status === 'loaded';
  useDiscardGuard(hasInput && importedItemCount === null);

  if (!isLoaded) {
    return <LoadingScreen header={<StackHeader title="Import a list" leading="close" />} />;
  }
  if (importedItemCount !== null) return <ProgressStep itemCount={importedItemCount} />;
  if (source.state.status === 'loaded') {
    return (
      <PreviewStep
        list={source.state.list}
        onBack={source.clearSource}
        onImported={setImportedItemCount}
      />
    );
  }
  return <SourceStep source={source} text={text} onChangeText={setText} />;
}
