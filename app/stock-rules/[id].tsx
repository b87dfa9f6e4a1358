import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { EditStockRuleForm } from '@/components/stock/EditStockRuleForm';
import { useRecords } from '@/hooks/useHousehold';
import { createFoodReference } from '@/lib/mutations/commandBuilders';

export default function EditStockRuleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rule = useRecords('stockRules').get(id);
  const foodTypes = useRecords('foodTypes');
  const foodType = rule && foodTypes.get(rule.food_type_id);

  if (!rule || !foodType)
    return <MissingRecordScreen title="This minimum is gone" leading="close" />;
  return <EditStockRuleForm rule={rule} food={createFoodReference(foodType)} />;
}
