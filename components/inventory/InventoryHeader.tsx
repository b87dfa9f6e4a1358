import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';

const ACTIONS = (
  <>
    <IconButton icon="time-outline" label="History" onPress={() => router.navigate('/history')} />
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => router.navigate('/settings')}
    />
  </>
);

export function InventoryHeader(props: { title: string; subtitle?: ReactNode }) {
  return <TabHeader {...props} actions={ACTIONS} />;
}
