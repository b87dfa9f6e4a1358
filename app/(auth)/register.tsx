import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormIntro } from '@/components/auth/FormIntro';
import {
  EMAIL_INPUT_PROPS,
  NEXT_FIELD_PROPS,
  PASSWORD_INPUT_PROPS,
} from '@/components/auth/inputProps';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { FormError } from '@/components/ui/FormError';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { MIN_PASSWORD_LENGTH, registrationSchema } from '@/lib/domain/credentials';
import { TRIAL_DAYS } from '@/lib/domain/getEntitlement';

export default function RegisterScreen() {
  const session = useSession();
  const runRequest = useRequest();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: '', password: '', passwordConfirmation: '' },
  });
  useDiscardGuard(formState.isDirty && !formState.isSubmitting);

  const submitForm = handleSubmit(({ email, password }) =>
    runRequest(
      () => session.register(email, password),
      (message, reason) => {
        if (reason === 'emailInUse' || reason === 'invalidEmail') setError('email', { message });
        else setError(reason === 'weakPassword' ? 'password' : 'root', { message });
      },
    ),
  );

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <BottomActionBar>
          <Button label="Create account" isLoading={formState.isSubmitting} onPress={submitForm} />
        </BottomActionBar>
      }
    >
      <FormIntro artworkId="ice" title="Create an account">
        Free for {TRIAL_DAYS} days, for the whole household.
      </FormIntro>
      <FormError message={formState.errors.root?.message} />
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        {...PASSWORD_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={() => setFocus('passwordConfirmation')}
      />
      <ControlledTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="passwordConfirmation"
        label="Confirm password"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
