import { describeAdditions } from '@/components/import/describeAdditions';
import { getLimitMessage, SUMMARY_NOTICE_MESSAGES } from '@/components/import/importMessages';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportPlan } from '@/lib/transfer/createImportPlan';
import type { PreviewRow } from '@/lib/transfer/preview/createImportPreview';

type PreviewSummaryProps = {
  fileName: string | null;
  rows: readonly PreviewRow[];
  plan: ImportPlan;
};

/** Says how much of the list is imported, what is created for it, and which defaults apply. */
export function PreviewSummary({ fileName, rows, plan }: PreviewSummaryProps) {
  const formatter = useFormatter();
  const { formatCount, formatNumber } = formatter;
  const additionLines = describeAdditions(plan, formatter).map(
    ({ title, nameList }) => `${title}: ${nameList}`,
  );
  const duplicateCount = rows.filter(({ status }) => status === 'duplicate').length;
  const defaultMessages = SUMMARY_NOTICE_MESSAGES.flatMap(([notice, text]) => {
    const rowCount = plan.rows.filter(({ notices }) => notices.includes(notice)).length;
    return rowCount > 0 ? [`${formatCount(rowCount, 'row has', 'rows have')} ${text}.`] : [];
  });

  return (
    <>
      {plan.exceededLimit && (
        <Banner
          tone="expired"
          icon="alert-circle"
          message={getLimitMessage(plan.exceededLimit, formatter)}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<ArtworkTile artworkId={fileName ? 'page-facing-up' : 'clipboard'} />}
          title={`${formatNumber(plan.rows.length)} of ${formatCount(rows.length, 'row')} to import`}
          subtitle={fileName ?? 'Your list'}
        />
        {additionLines.length > 0 && (
          <ListRow
            icon="add-circle-outline"
            title="Also added"
            subtitle={additionLines.join('\n')}
          />
        )}
      </RowGroup>
      {duplicateCount > 0 && (
        <Banner
          tone="expiring"
          icon="copy-outline"
          message={`${formatCount(duplicateCount, 'row is', 'rows are')} already in the freezer. Tick a row to add it again.`}
        />
      )}
      {defaultMessages.length > 0 && (
        <Banner icon="information-circle" message={defaultMessages.join('\n')} />
      )}
    </>
  );
}
