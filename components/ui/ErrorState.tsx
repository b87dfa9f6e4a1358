import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';

type ErrorStateProps = { title?: string; message: string; icon?: IconName; onRetry: () => unknown };

export function ErrorState({
  title = 'Something went wrong',
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
