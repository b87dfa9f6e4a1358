import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AccountLinks } from '@/components/auth/AccountLinks';
import { FormIntro } from '@/components/auth/FormIntro';
import { HouseholdSetupForm, type SetupMode } from '@/components/auth/HouseholdSetupForm';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useSessionState } from '@/hooks/useSession';

const MODE_OPTIONS: { value: SetupMode; label: string }[] = [
  { value: 'create', label: 'Create household' },
  { value: 'join', label: 'Join with code' },
];

export default function HouseholdSetupScreen() {
  const sessionState = useSessionState();
  const [mode, setMode] = useState<SetupMode>('create');

  return (
    <FormScreen contentContainerStyle={styles.content}>
      {sessionState.status === 'noHousehold' && sessionState.wasRemoved && (
        <Banner
          tone="expiring"
          icon="exit-outline"
          message="You are no longer in your household. Its freezers and any unsynced changes have been removed from this phone."
        />
      )}
      <FormIntro artworkId="house-with-garden" title="Your household">
        Everyone in it sees the same freezers.
      </FormIntro>
      <SegmentedControl
        label="Household setup"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <HouseholdSetupForm key={mode} mode={mode} />
      <AccountLinks />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xl } });
