import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

export type ChoiceOption<Value> = Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'leading' | 'isDestructive'
> & { value: Value; label: string };

export type ChoiceOptions<Value> = {
  title: string;
  message?: string;
  options: readonly ChoiceOption<Value>[];
  /** Marks the current option. Omit it for a menu of actions. */
  selectedValue?: Value;
};

type ChoiceSheetProps<Value> = ChoiceOptions<Value> & { onResolve: (value: Value | null) => void };

export function ChoiceSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onResolve,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet isOpen title={title} message={message} onClose={() => onResolve(null)}>
      <RowGroup>
        {options.map(({ value, label, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            aria-label={label}
            accessibilityHint={rowProps.subtitle}
            aria-selected={value === selectedValue}
            hasChevron={false}
            accessory={value === selectedValue && <Icon name="checkmark-circle" size={22} />}
            onPress={() => onResolve(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
