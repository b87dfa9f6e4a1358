import { Tabs } from 'expo-router';
import { memo } from 'react';

import { createTabIcon, TabBar } from '@/components/ui/TabBar';
import { useStockLevels } from '@/hooks/useStockLevels';

const INVENTORY_OPTIONS = { title: 'Inventory', tabBarIcon: createTabIcon('snow', 'snow-outline') };
const PLAN_OPTIONS = {
  title: 'Meal plan',
  tabBarIcon: createTabIcon('calendar', 'calendar-outline'),
};
const STOCK_OPTIONS = {
  title: 'Stock watch',
  tabBarIcon: createTabIcon('basket', 'basket-outline'),
};
const FOODS_OPTIONS = { title: 'Foods', tabBarIcon: createTabIcon('book', 'book-outline') };

export default function TabsLayout() {
  const lowStockCount = useStockLevels().filter((level) => level.shortfall > 0).length;
  return <TabNavigator lowStockCount={lowStockCount} />;
}

const TabNavigator = memo(function TabNavigator({ lowStockCount }: { lowStockCount: number }) {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={INVENTORY_OPTIONS} />
      <Tabs.Screen name="plan" options={PLAN_OPTIONS} />
      <Tabs.Screen
        name="stock"
        options={{ ...STOCK_OPTIONS, tabBarBadge: lowStockCount > 0 ? lowStockCount : undefined }}
      />
      <Tabs.Screen name="foods" options={FOODS_OPTIONS} />
    </Tabs>
  );
});
