import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityList } from '@/components/history/ActivityList';
import { WasteSummary } from '@/components/history/WasteSummary';
import { LoadingScreen } from '@/components/household/LoadingScreen';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useHousehold } from '@/hooks/useHousehold';

type HistoryView = 'activity' | 'summary';

const VIEW_OPTIONS: { value: HistoryView; label: string }[] = [
  { value: 'activity', label: 'Activity' },
  { value: 'summary', label: 'Eaten and wasted' },
];

export default function HistoryScreen() {
  const isLoaded = useHousehold((state) => state.isLoaded && state.isHistoryLoaded);
  const [view, setView] = useState<HistoryView>('activity');
  const header = <StackHeader title="History" />;

  if (!isLoaded) {
    return <LoadingScreen header={header} />;
  }
  return (
    <Screen header={header}>
      <View style={styles.selector}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'activity' ? <ActivityList /> : <WasteSummary />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
