import {
  getRowProblemMessage,
  MAX_CAPTION_LENGTH,
  truncateText,
} from '@/components/import/importMessages';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import type { RowProblem } from '@/lib/transfer/importProblems';
import type { SkippedRow } from '@/lib/transfer/preview/createImportPreview';

function getAppearance({ code }: RowProblem): { icon: IconName; tone: Tone } {
  if (code === 'notAnItem') return { icon: 'remove', tone: 'neutral' };
  if (code === 'needsAnswer') return { icon: 'help', tone: 'expiring' };
  return { icon: 'alert', tone: 'expired' };
}

export function PreviewSkippedRow({ row }: { row: SkippedRow }) {
  const { icon, tone } = getAppearance(row.problem);

  return (
    <ListRow
      title={`Line ${row.lineNumber}`}
      subtitle={truncateText(row.cells.filter(Boolean).join(' · '), MAX_CAPTION_LENGTH)}
      leading={<IconTile icon={icon} tone={tone} />}
      stripeTone={tone === 'expired' ? tone : undefined}
    >
      <AppText variant="caption" tone={tone}>
        {getRowProblemMessage(row.problem)}
      </AppText>
    </ListRow>
  );
}
