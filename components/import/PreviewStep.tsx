import { useCallback, useMemo, useState } from 'react';

import { useSaveImport } from '@/components/import/hooks/useSaveImport';
import { PreviewList } from '@/components/import/PreviewList';
import { PreviewSettings } from '@/components/import/PreviewSettings';
import { PreviewSummary } from '@/components/import/PreviewSummary';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { useBackButton } from '@/components/ui/hooks/useBackButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackHeader } from '@/components/ui/StackHeader';
import { useImportPreview } from '@/hooks/import/useImportPreview';
import type { LoadedList } from '@/hooks/import/useImportSource';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { createImportPlan } from '@/lib/transfer/createImportPlan';
import type { ImportSettings } from '@/lib/transfer/preview/createImportPreview';

type PreviewStepProps = {
  list: LoadedList;
  onBack: () => void;
  onImported: (itemCount: number) => void;
};

export function PreviewStep({ list: { fileName, table }, onBack, onImported }: PreviewStepProps) {
  const { formatCount } = useFormatter();
  const data = useHousehold((state) => state.data);
  const saveImport = useSaveImport();
  const [settings, setSettings] = useState<ImportSettings>({
    mapping: table.suggestedMapping,
    answers: {},
    freezerChoices: new Map(),
  });
  const [selectionByLine, setSelectionByLine] = useState<ReadonlyMap<number, boolean>>(new Map());
  const { preview, isStale, hasFailed } = useImportPreview(table, settings);
  const plan = useMemo(
    () => createImportPlan(preview?.rows ?? [], selectionByLine, data),
    [preview, selectionByLine, data],
  );

  useBackButton(onBack);

  const selectRow = useCallback((lineNumber: number, isSelected: boolean) => {
    setSelectionByLine((selection) => new Map(selection).set(lineNumber, isSelected));
  }, []);

  function updateSettings(changes: Partial<ImportSettings>) {
    setSettings((currentSettings) => ({ ...currentSettings, ...changes }));
  }

  const header = <StackHeader title="Check your list" onLeadingPress={onBack} />;
  if (!preview) {
    return (
      <ScrollScreen header={header}>
        {hasFailed ? (
          <ErrorState message="That list couldn’t be read. Nothing was saved." onRetry={onBack} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollScreen>
    );
  }

  const { rows, questions } = preview;
  const hasNameColumn = settings.mapping.name !== undefined;
  const needsAnswer = questions.some(({ format }) => settings.answers[format] === undefined);
  const isBlocked = isStale || needsAnswer || plan.exceededLimit !== null || plan.rows.length === 0;

  async function importRows() {
    if (await saveImport(plan, rows.length)) onImported(plan.rows.length);
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomActionBar>
          <Button
            label={
              needsAnswer ? 'Answer to continue' : `Import ${formatCount(plan.rows.length, 'item')}`
            }
            isLoading={isStale}
            isDisabled={isBlocked}
            onPress={importRows}
          />
        </BottomActionBar>
      }
    >
      <PreviewList
        rows={rows}
        selectionByLine={selectionByLine}
        onSelect={selectRow}
        header={
          <>
            {!hasNameColumn && (
              <Banner
                tone="expiring"
                icon="help-circle"
                message="Choose the column that holds the foods’ names."
              />
            )}
            {hasNameColumn && !needsAnswer && (
              <PreviewSummary fileName={fileName} rows={rows} plan={plan} />
            )}
            <PreviewSettings
              table={table}
              preview={preview}
              settings={settings}
              onChange={updateSettings}
            />
          </>
        }
      />
    </Screen>
  );
}
