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

interface ItemFormOptions {
  lockedUnit?: Unit | null;
  /** Resets the form when the content of `initialValues` changes, and once on mounting. */
  shouldReinitialize?: boolean;
}

export function useItemForm(
  initialValues: ItemFormValues,
  { lockedUnit = null, shouldReinitialize = false }: ItemFormOptions = {},
): ItemForm {
  const today = useToday();
  // A device in an earlier time zone may already have saved the next date.
  const latestFrozenOn = initialValues.frozenOn > today ? initialValues.frozenOn : today;
  const resolver = useMemo(
    () => zodResolver(createItemFormSchema({ latestFrozenOn, lockedUnit })),
    [latestFrozenOn, lockedUnit],
  );

  return useForm({
    resolver,
    defaultValues: initialValues,
    values: shouldReinitialize ? initialValues : undefined,
  });
}
