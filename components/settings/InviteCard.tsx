import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet, View } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { SPACING } from '@/constants/theme';
import { useHousehold, useIsOwner } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';

export function InviteCard() {
  const { backend } = useServices();
  const { name, invite_code: inviteCode } = useHousehold((state) => state.household);
  const isOwner = useIsOwner();
  const askConfirmation = useConfirm();
  const runRequestWithToast = useRequestWithToast();
  const groupedCode = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
  const invitation = `Join ${name} in Rimfrost to share our freezers. Create an account, choose “Join with code” and enter ${groupedCode}.`;

  async function regenerateCode() {
    const isConfirmed = await askConfirmation({
      title: 'Replace the invite code?',
      message: `${groupedCode} stops working. Everyone who has already joined stays.`,
      confirmLabel: 'Replace code',
    });
    if (!isConfirmed) return;
    await runRequestWithToast(
      () => backend.callFunction('regenerateInvite', { currentCode: inviteCode }),
      'The invite code was replaced',
    );
  }

  return (
    <Card>
      <View accessible aria-label={`Invite code ${[...inviteCode].join(' ')}`}>
        <AppText variant="label" tone="secondary" align="center">
          Invite someone with this code
        </AppText>
        <AppText variant="largeTitle" align="center" selectable style={styles.code}>
          {groupedCode}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="soft"
          size="small"
          icon="copy-outline"
          label="Copy"
          accessibilityLabel="Copy invite code"
          onPress={() =>
            runRequestWithToast(() => setStringAsync(inviteCode), 'Invite code copied')
          }
          style={styles.button}
        />
        <Button
          size="small"
          icon="share-outline"
          label="Share"
          accessibilityLabel="Share invite code"
          onPress={() => runRequestWithToast(() => Share.share({ message: invitation }))}
          style={styles.button}
        />
      </View>
      {isOwner && (
        <Button
          variant="text"
          size="small"
          label="Get a new code"
          onPress={() => void regenerateCode()}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: 110 },
  link: { marginVertical: -SPACING.sm },
});
