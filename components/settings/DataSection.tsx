import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useExportInventory } from '@/hooks/useExportInventory';

export function DataSection() {
  const openForm = useOpenForm();
  const exportInventory = useExportInventory();
  const runRequestWithToast = useRequestWithToast();

  return (
    <Section title="Your list">
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Import a list"
          subtitle="From a spreadsheet or a note"
          onPress={() => openForm('/import')}
        />
        <ListRow
          icon="share-outline"
          title="Export inventory"
          subtitle="As a CSV file"
          onPress={() => runRequestWithToast(exportInventory)}
        />
      </RowGroup>
    </Section>
  );
}
