import { IconButton } from '@/components/ui/IconButton';

interface ReorderButtonsProps {
  name: string;
  index: number;
  rowCount: number;
  onMove: (step: 1 | -1) => void;
}

export function ReorderButtons({ name, index, rowCount, onMove }: ReorderButtonsProps) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        variant="soft"
        size="small"
        isDisabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        variant="soft"
        size="small"
        isDisabled={index === rowCount - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
