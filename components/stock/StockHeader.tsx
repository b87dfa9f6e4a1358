import { router } from 'expo-router';
import { Share, StyleSheet, View } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';
import { formatShoppingList } from '@/lib/domain/stock/stockText';

type StockView = 'minimums' | 'shopping';

interface StockHeaderProps {
  view: StockView;
  ruleCount: number;
  shortLevels: StockLevel[];
}

export function StockHeader({ view, ruleCount, shortLevels }: StockHeaderProps) {
  const formatter = useFormatter();
  const runRequestWithToast = useRequestWithToast();
  const shortCount = shortLevels.length;

  function describeStatus(): string {
    if (ruleCount === 0) return 'What you always want in the freezer';
    if (shortCount === 0) return 'Everything is well stocked';
    return `${shortCount} of ${formatter.formatCount(ruleCount, 'food')} below the minimum`;
  }

  function shareList() {
    return runRequestWithToast(() =>
      Share.share({ message: formatShoppingList(shortLevels, formatter) }),
    );
  }

  return (
    <>
      <TabHeader
        title="Stock watch"
        subtitle={describeStatus()}
        actions={
          view === 'shopping' && shortCount > 0 ? (
            <IconButton icon="share-outline" label="Share the list" onPress={shareList} />
          ) : (
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          )
        }
      />
      <View style={styles.selector}>
        <SegmentedControl<StockView>
          label="View"
          options={[
            { value: 'minimums', label: 'Minimums' },
            {
              value: 'shopping',
              label: shortCount > 0 ? `Shopping list (${shortCount})` : 'Shopping list',
            },
          ]}
          value={view}
          onChange={(nextView) => router.setParams({ view: nextView })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
