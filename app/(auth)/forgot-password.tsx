import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { FormIntro } from '@/components/auth/FormIntro';
import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { closeRoute } from '@/components/ui/closeRoute';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { passwordResetSchema } from '@/lib/domain/credentials';

export default function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const session = useSession();
  const runRequest = useRequest();
  const { control, handleSubmit, setError, getValues, formState } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: params.email ?? '' },
  });

  const submitForm = handleSubmit(({ email }) =>
    runRequest(
      () => session.sendPasswordResetEmail(email),
      (message) => setError('email', { message }),
    ),
  );

  if (formState.isSubmitSuccessful) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <EmptyState
          artworkId="envelope-with-arrow"
          title="Link sent"
          message={`If ${getValues('email').trim()} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: closeRoute }}
        />
      </ScrollScreen>
    );
  }

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <BottomActionBar>
          <Button label="Send reset link" isLoading={formState.isSubmitting} onPress={submitForm} />
        </BottomActionBar>
      }
    >
      <FormIntro artworkId="key" title="Forgot password?">
        We’ll e-mail you a link to choose a new one.
      </FormIntro>
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
