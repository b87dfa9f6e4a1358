import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormatter } from '@/hooks/useFormatter';
import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { type StockRuleFields, stockRuleFieldsSchema } from '@/lib/domain/records/stockRule';

const formSchema = z.object({
  ...stockRuleFieldsSchema.shape,
  min_quantity: createDecimalInputSchema(stockRuleFieldsSchema.shape.min_quantity),
});

export function useStockRuleForm({ min_quantity, unit }: StockRuleFields) {
  const { formatDecimalInput } = useFormatter();
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { min_quantity: formatDecimalInput(min_quantity), unit },
  });
}

export type StockRuleForm = ReturnType<typeof useStockRuleForm>;
