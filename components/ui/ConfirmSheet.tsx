import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type ConfirmSheetProps = ConfirmOptions & { onResolve: (isConfirmed: boolean) => void };

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResolve,
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen title={title} message={message} onClose={() => onResolve(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onResolve(true)}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel} variant="soft" onPress={() => onResolve(false)} />
      )}
    </Sheet>
  );
}
