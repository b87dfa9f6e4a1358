import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '@/hooks/useTime';
import type { Unit } from '@/lib/domain/records/fields';
import {
  createItemFormSchema,
  type ItemFormOutput,
  type ItemFormValues,
} from '@/lib/itemForm/createItemFormSchema';

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;

/** The form resets when the content of `initialValues` changes. */
export function useItemForm(
  initialValues: ItemFormValues,
  lockedUnit: Unit | null = null,
): ItemForm {
  const today = useToday();
  // A device in an earlier time zone may already have saved the next date.
  const latestFrozenOn = initialValues.frozenOn > today ? initialValues.frozenOn : today;
  const resolver = useMemo(
    () => zodResolver(createItemFormSchema({ latestFrozenOn, lockedUnit })),
    [latestFrozenOn, lockedUnit],
  );

  return useForm({ resolver, defaultValues: initialValues, values: initialValues });
}
