import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { LIMITS } from '@/constants/limits';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { inviteCodeSchema } from '@/lib/domain/callables';
import { TRIAL_DAYS } from '@/lib/domain/getEntitlement';
import { householdNameSchema } from '@/lib/domain/records/household';

export type SetupMode = 'create' | 'join';

const JOIN_LIMIT_MESSAGE = `You can try ${LIMITS.failedJoinsPerHour} wrong codes an hour. Try again later.`;

const SETUP_MODES = {
  create: {
    schema: z.object({ text: householdNameSchema }),
    sessionAction: 'createHousehold',
    inputProps: {
      label: 'Household name',
      placeholder: 'For example, Home',
      autoCapitalize: 'words',
    },
    explanation: `Your ${TRIAL_DAYS}-day free trial starts now, with nothing to pay or cancel. You can invite the others afterwards.`,
    submitLabel: 'Create household',
  },
  join: {
    schema: z.object({ text: inviteCodeSchema }),
    sessionAction: 'joinHousehold',
    inputProps: {
      label: 'Invite code',
      placeholder: '8 letters and digits',
      autoCapitalize: 'characters',
    },
    explanation: 'Anyone in the household can find the code in their Settings.',
    submitLabel: 'Join household',
  },
} as const;

export function HouseholdSetupForm({ mode }: { mode: SetupMode }) {
  const { schema, sessionAction, inputProps, explanation, submitLabel } = SETUP_MODES[mode];
  const session = useSession();
  const runRequest = useRequest();
  const { control, handleSubmit, setError, formState } = useForm<{ text: string }>({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });

  const submitForm = handleSubmit(({ text }) =>
    runRequest(
      () => session[sessionAction](text),
      (message, reason) =>
        setError('text', { message: reason === 'rateLimited' ? JOIN_LIMIT_MESSAGE : message }),
    ),
  );

  return (
    <Card>
      <ControlledTextField
        {...inputProps}
        control={control}
        name="text"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      <AppText variant="label" tone="secondary" align="center">
        {explanation}
      </AppText>
    </Card>
  );
}
