import { describeRedatedItems } from '@/components/foods/foodMessages';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { countRedatedItems } from '@/lib/domain/foods/countRedatedItems';
import { storageMonthsInputSchema } from '@/lib/domain/foods/foodFormSchema';
import type { FoodType } from '@/lib/domain/records/foodType';

interface StorageTimeNoticeProps {
  foodType: FoodType;
  storageMonthsText: string;
}

/** Says how many items a changed storage time affects, before it is saved. */
export function StorageTimeNotice({ foodType, storageMonthsText }: StorageTimeNoticeProps) {
  const formatter = useFormatter();
  const data = useHousehold((state) => state.data);
  const monthCount = storageMonthsInputSchema.safeParse(storageMonthsText).data;
  if (monthCount === undefined || monthCount === foodType.storage_months) return null;

  const itemCount = countRedatedItems(data, new Map([[foodType.id, monthCount]]));
  return <Banner icon="calendar" message={describeRedatedItems(itemCount, formatter)} />;
}
