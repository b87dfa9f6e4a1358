import { type Functions, httpsCallable } from 'firebase/functions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type {
  AccountState,
  SandboxBilling,
  StoreBehavior,
} from '@/dev/billing/createSandboxBilling';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import type { Session } from '@/lib/session/Session';

const ACCOUNT_STATES: AccountState[] = ['none', 'active', 'expired'];
const BEHAVIORS: StoreBehavior[] = ['normal', 'slow', 'failing', 'cancelling', 'unavailable'];
const TRIAL_AGES_DAYS = [0, 25, 31];

export interface BillingPanelProps {
  billing: SandboxBilling;
  functions: Functions;
  session: Session;
}

interface OptionRowProps<Value> {
  title: string;
  values: Value[];
  selectedValue?: unknown;
  onSelect(value: Value): void;
}

function OptionRow<Value extends string | number>(props: OptionRowProps<Value>) {
  return (
    <View>
      <AppText variant="labelStrong">{props.title}</AppText>
      <View style={styles.options}>
        {props.values.map((value) => (
          <Chip
            key={value}
            label={String(value)}
            isSelected={value === props.selectedValue}
            onPress={() => props.onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

/** Sets the sandbox store, and moves the trial start of the signed-in user's household. */
export function BillingPanel({
  billing,
  functions,
  session,
  onClose,
}: BillingPanelProps & { onClose(): void }) {
  const { status, behavior } = useStore(billing.store);
  const [outcome, setOutcome] = useState('');

  function setTrialAge(ageDays: number, clearSubscription: boolean): void {
    setOutcome('Saving…');
    httpsCallable(
      functions,
      'setTrialAge',
    )({ ageDays, clearSubscription }).then(
      () => setOutcome('Saved.'),
      (error: unknown) => setOutcome(String(error)),
    );
  }

  function selectAccountState(state: AccountState): void {
    billing.setAccountState(state);
    const sessionState = session.store.getState();
    if (state === 'active' || sessionState.status !== 'inHousehold') return;

    // A sandbox token stays valid until its expiry, so the server's purchase is removed too.
    const { household } = sessionState.householdClient.store.getState();
    setTrialAge(Math.max(0, Date.now() - household.trial_started_at) / MILLISECONDS_PER_DAY, true);
  }

  return (
    <Card style={styles.panel}>
      <AppText variant="heading">Sandbox billing</AppText>
      <OptionRow
        title="Store account"
        values={ACCOUNT_STATES}
        selectedValue={status.state}
        onSelect={selectAccountState}
      />
      <OptionRow
        title="Store behaviour"
        values={BEHAVIORS}
        selectedValue={behavior}
        onSelect={billing.setBehavior}
      />
      <OptionRow
        title="Days since the trial started"
        values={TRIAL_AGES_DAYS}
        onSelect={(ageDays) => setTrialAge(ageDays, false)}
      />
      {outcome ? <AppText variant="caption">{outcome}</AppText> : null}
      <Button label="Done" variant="soft" onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.xl },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
