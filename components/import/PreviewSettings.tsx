import { ColumnMappingCard } from '@/components/import/ColumnMappingCard';
import { FormatQuestionCard } from '@/components/import/FormatQuestionCard';
import { FreezerAssignmentCard } from '@/components/import/FreezerAssignmentCard';
import type { ImportPreview, ImportSettings } from '@/lib/transfer/preview/createImportPreview';
import type { ImportTable } from '@/lib/transfer/table/parseTable';

type PreviewSettingsProps = {
  table: ImportTable;
  preview: ImportPreview;
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
};

export function PreviewSettings({ table, preview, settings, onChange }: PreviewSettingsProps) {
  const { mapping, answers, freezerChoices } = settings;

  return (
    <>
      {preview.questions.map((question) => (
        <FormatQuestionCard
          key={question.format}
          question={question}
          answer={answers[question.format]}
          onAnswer={(answer) => onChange({ answers: { ...answers, [question.format]: answer } })}
        />
      ))}
      {table.columnCount > 1 && (
        <ColumnMappingCard
          table={table}
          mapping={mapping}
          onChange={(nextMapping) => onChange({ mapping: nextMapping })}
        />
      )}
      {preview.freezerAssignments.length > 0 && (
        <FreezerAssignmentCard
          assignments={preview.freezerAssignments}
          hasFreezerColumn={mapping.freezer !== undefined}
          onChoose={(key, freezerId) =>
            onChange({ freezerChoices: new Map(freezerChoices).set(key, freezerId) })
          }
        />
      )}
    </>
  );
}
