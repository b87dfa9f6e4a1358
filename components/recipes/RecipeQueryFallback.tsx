import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';

type RecipeQueryFallbackProps = { status: 'loading' | 'offline' | 'failed'; onRetry: () => void };

export function RecipeQueryFallback({ status, onRetry }: RecipeQueryFallbackProps) {
  switch (status) {
    case 'loading':
      return (
        <Skeleton>
          <SkeletonCard />
          <SkeletonCard />
        </Skeleton>
      );
    case 'offline':
      return (
        <ErrorState
          icon="cloud-offline-outline"
          title="You’re offline"
          message="Recipes need a connection."
          onRetry={onRetry}
        />
      );
    case 'failed':
      return <ErrorState message="The recipes couldn’t be loaded." onRetry={onRetry} />;
  }
}

function SkeletonCard() {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="100%" height={140} />
      <SkeletonBlock width="60%" height={20} />
      <SkeletonBlock width="35%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
