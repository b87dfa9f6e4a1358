import { StyleSheet, View } from 'react-native';

import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { describeEditedFields } from '@/components/sync/describeEditedFields';
import { describeMutation } from '@/components/sync/describeMutation';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useToast } from '@/components/ui/hooks/useToast';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useHouseholdClient } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { getLocalDate } from '@/lib/domain/dates';
import type { FailedEdit } from '@/lib/mutations/commands';

export function FailedEditCard({ mutation, rejection }: FailedEdit) {
  const householdClient = useHouseholdClient();
  const formatter = useFormatter();
  const today = useToday();
  const description = useHousehold((state) => describeMutation(mutation, state.data, formatter));
  const checkWriteAccess = useWriteGuard();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const editedOn = formatter.formatRelativeDate(
    getLocalDate(mutation.edited_at),
    today,
    'dayMonth',
  );

  async function retryEdit() {
    if (!checkWriteAccess()) return;
    const result = await householdClient.retryFailedEdit(mutation.id);
    showToast({
      message: result.status === 'saved' ? 'Saved' : REJECTION_MESSAGES[result.rejection],
    });
  }

  async function discardEdit() {
    const isConfirmed = await askConfirmation({
      title: 'Discard this change?',
      message: description,
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await householdClient.discardFailedEdit(mutation.id);
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{description}</AppText>
        {describeEditedFields(mutation, formatter).map((field) => (
          <AppText key={field} variant="label" selectable>
            {field}
          </AppText>
        ))}
        <AppText variant="caption" tone="secondary">
          {editedOn} at {formatter.formatDate(mutation.edited_at, 'time')}
        </AppText>
      </View>
      <Banner
        size="compact"
        tone="expired"
        icon="alert-circle"
        message={REJECTION_MESSAGES[rejection]}
      />
      <View style={styles.buttons}>
        <Button
          variant="soft"
          size="small"
          label="Discard"
          onPress={() => void discardEdit()}
          style={styles.button}
        />
        <Button size="small" label="Retry" onPress={retryEdit} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
