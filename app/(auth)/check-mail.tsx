import { StyleSheet } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { AccountLinks } from '@/components/auth/AccountLinks';
import { FormIntro } from '@/components/auth/FormIntro';
import { useCooldown } from '@/components/auth/hooks/useCooldown';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/hooks/useToast';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useRequest } from '@/hooks/useRequest';
import { useSession, useSessionState } from '@/hooks/useSession';

const RESEND_COOLDOWN_SECONDS = 60;

export default function CheckMailScreen() {
  const session = useSession();
  const sessionState = useSessionState();
  const runRequest = useRequest();
  const runRequestWithToast = useRequestWithToast();
  const showToast = useToast();
  const unconfirmedState = sessionState.status === 'unconfirmed' ? sessionState : null;
  const secondsLeft = useCooldown(unconfirmedState?.emailSentAt ?? null, RESEND_COOLDOWN_SECONDS);

  // The user usually comes back from their mail app. They did not ask, so a failure shows nothing.
  useForegroundEffect(() => void runRequest(session.refreshUser, () => undefined));

  async function checkConfirmation() {
    await session.refreshUser();
    if (session.store.getState().status === 'unconfirmed') {
      showToast({ message: 'Not confirmed yet. Open the link in the e-mail first.' });
    }
  }

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <FormIntro artworkId="envelope-with-arrow" title="Check your mail">
        Open the link that we sent to{' '}
        <AppText variant="bodyStrong">{unconfirmedState?.user.email}</AppText>, then come back here.
        It may be in your spam folder.
      </FormIntro>
      <Button label="I’ve confirmed" onPress={() => runRequestWithToast(checkConfirmation)} />
      <Button
        variant="soft"
        label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend e-mail'}
        isDisabled={secondsLeft > 0}
        onPress={() => runRequestWithToast(session.sendConfirmationEmail, 'E-mail sent')}
      />
      <AccountLinks />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
