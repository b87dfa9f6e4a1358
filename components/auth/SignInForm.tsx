import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  EMAIL_INPUT_PROPS,
  NEXT_FIELD_PROPS,
  PASSWORD_INPUT_PROPS,
} from '@/components/auth/inputProps';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { FormError } from '@/components/ui/FormError';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { signInSchema } from '@/lib/domain/credentials';

export function SignInForm() {
  const session = useSession();
  const runRequest = useRequest();
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(({ email, password }) =>
    runRequest(
      () => session.signIn(email, password),
      (message) => setError('root', { message }),
    ),
  );

  function openPasswordReset() {
    router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } });
  }

  return (
    <>
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="email"
        isLabelHidden
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        isLabelHidden
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormError message={formState.errors.root?.message} />
      <Button
        variant="text"
        size="small"
        label="Forgot password?"
        onPress={openPasswordReset}
        style={styles.link}
      />
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginVertical: -6 } });
