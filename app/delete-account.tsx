import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormIntro } from '@/components/auth/FormIntro';
import { PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { HouseholdDeletionNotice } from '@/components/settings/HouseholdDeletionNotice';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequest } from '@/hooks/useRequest';
import { useSession, useSessionState } from '@/hooks/useSession';
import { reauthenticationSchema } from '@/lib/domain/credentials';

export default function DeleteAccountScreen() {
  const session = useSession();
  const { status } = useSessionState();
  const runRequest = useRequest();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(reauthenticationSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(({ password }) =>
    runRequest(
      () => session.deleteAccount(password),
      (message, reason) =>
        setError('password', {
          message: reason === 'invalidCredentials' ? 'That isn’t your password.' : message,
        }),
    ),
  );

  return (
    <FormScreen
      header={<StackHeader leading="close" />}
      footer={
        <BottomActionBar>
          <Button variant="destructive" label="Delete my account" onPress={submitForm} />
        </BottomActionBar>
      }
    >
      <FormIntro artworkId="warning" title="Delete account">
        Your name, your e-mail address and any unsynced changes are removed for good.
      </FormIntro>
      {status === 'inHousehold' && <HouseholdDeletionNotice />}
      <ControlledTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        hint="Enter it to confirm that this is you."
        returnKeyType="done"
      />
    </FormScreen>
  );
}
