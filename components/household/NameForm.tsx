import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';

interface NameSubmission {
  name: string;
  /** The name that the form opened with. */
  previousName: string;
  /** Puts a message under the field. */
  showError: (message: string) => void;
}

interface NameFormProps {
  title: string;
  label: string;
  hint?: string;
  placeholder?: string;
  initialName: string;
  nameSchema: z.ZodString;
  /** Resolves with whether the name was saved. */
  onSave: (submission: NameSubmission) => Promise<boolean>;
}

/** A modal route that edits one name. */
export function NameForm({ title, initialName, nameSchema, onSave, ...fieldProps }: NameFormProps) {
  const [previousName] = useState(initialName);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitOnce = useSubmitOnce(handleSubmit);
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  async function saveName({ name }: { name: string }) {
    const isSaved = await onSave({
      name,
      previousName,
      showError: (message) => setError('name', { message }),
    });
    if (isSaved) leaveWithoutAsking();
    return isSaved;
  }
  const submitForm = () => submitOnce(saveName);

  return (
    <FormScreen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <BottomActionBar>
          <Button label="Save" isLoading={formState.isSubmitting} onPress={submitForm} />
        </BottomActionBar>
      }
    >
      <ControlledTextField
        {...fieldProps}
        control={control}
        name="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
