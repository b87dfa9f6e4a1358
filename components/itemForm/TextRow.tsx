import { useFormState, useWatch } from 'react-hook-form';

import { ExpandableRow } from '@/components/itemForm/ExpandableRow';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { ControlledTextField } from '@/components/ui/ControlledTextField';

const TEXT_ROWS = {
  label: {
    icon: 'bookmark-outline',
    title: 'Label',
    prompt: 'Add a label',
    placeholder: 'For example, Grandma’s',
    hint: 'Shown in the list in place of the food’s name.',
  },
  note: {
    icon: 'create-outline',
    title: 'Note',
    prompt: 'Add a note',
    placeholder: 'For example, extra mild',
    hint: undefined,
  },
} as const;

const MAX_PREVIEW_LENGTH = 20;

/** Keeps the row on one line, so that the field under it does not move during typing. */
function createPreview(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= MAX_PREVIEW_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

export function TextRow({ form, name }: { form: ItemForm; name: keyof typeof TEXT_ROWS }) {
  const { control } = form;
  const { icon, title, prompt, placeholder, hint } = TEXT_ROWS[name];
  const text = useWatch({ control, name });
  const { errors } = useFormState({ control, name });

  return (
    <ExpandableRow
      icon={icon}
      title={title}
      value={createPreview(text) || prompt}
      hasError={Boolean(errors[name])}
    >
      <ControlledTextField
        control={control}
        name={name}
        label={title}
        isLabelHidden
        placeholder={placeholder}
        hint={hint}
        autoFocus
        multiline={name === 'note'}
        returnKeyType={name === 'note' ? 'default' : 'done'}
      />
    </ExpandableRow>
  );
}
