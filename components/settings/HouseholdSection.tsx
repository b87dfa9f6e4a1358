import { router } from 'expo-router';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { AppText } from '@/components/ui/AppText';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { CURRENCY_NAMES } from '@/constants/currencies';
import { useHousehold, useIsOwner } from '@/hooks/useHousehold';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function HouseholdSection() {
  const household = useHousehold((state) => state.household);
  const freezerCount = useHousehold((state) => state.data.freezers.size);
  const isOwner = useIsOwner();
  const openForm = useOpenForm();
  const checkWriteAccess = useWriteGuard();
  const runCommands = useRunCommands();
  const chooseOption = useChoice();

  async function changeCurrency() {
    if (!checkWriteAccess()) return;
    const currency = await chooseOption({
      title: 'Currency',
      message: 'Prices keep their numbers; they are not converted.',
      options: CURRENCY_OPTIONS,
      selectedValue: household.currency,
    });
    if (currency && currency !== household.currency) {
      await runCommands([{ type: 'editHousehold', arguments: { currency } }]);
    }
  }

  return (
    <Section title="Household">
      <RowGroup>
        <ListRow
          icon="home-outline"
          title="Name"
          value={household.name}
          onPress={isOwner ? () => openForm('/settings/household-name') : undefined}
        />
        <ListRow
          icon="snow-outline"
          title="Freezers"
          value={String(freezerCount)}
          onPress={() => router.navigate('/freezers')}
        />
        <ListRow
          icon="cash-outline"
          title="Currency"
          value={household.currency}
          onPress={isOwner ? changeCurrency : undefined}
        />
      </RowGroup>
      {!isOwner && (
        <AppText variant="caption" tone="secondary" align="center">
          Only the owner can change these.
        </AppText>
      )}
    </Section>
  );
}
