import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { describeAdditions } from '@/components/import/describeAdditions';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { createImportCommands } from '@/lib/transfer/createImportCommands';
import type { ImportPlan } from '@/lib/transfer/createImportPlan';

/** Returns a function that asks for confirmation, queues the import and resolves with whether it did. */
export function useSaveImport() {
  const askConfirmation = useConfirm();
  const runCommands = useRunCommands();
  const formatter = useFormatter();
  const services = useServices();

  function createMessage(plan: ImportPlan, listRowCount: number): string {
    const additions = describeAdditions(plan, formatter).map(({ title }) => title);
    const omittedCount = listRowCount - plan.rows.length;
    const sentences = [
      'Everyone in your household will see them.',
      additions.length > 0 && `Also added: ${additions.join(', ')}.`,
      omittedCount > 0 && `${formatter.formatCount(omittedCount, 'row is', 'rows are')} left out.`,
    ];
    return sentences.filter(Boolean).join(' ');
  }

  return async function saveImport(plan: ImportPlan, listRowCount: number): Promise<boolean> {
    const isConfirmed = await askConfirmation({
      title: `Import ${formatter.formatCount(plan.rows.length, 'item')}?`,
      message: createMessage(plan, listRowCount),
      confirmLabel: 'Import',
    });
    return isConfirmed && runCommands(createImportCommands(plan, () => services.createId()));
  };
}
