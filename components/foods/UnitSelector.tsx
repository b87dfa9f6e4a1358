import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Unit, UNITS } from '@/lib/domain/records/fields';

interface UnitSelectorProps {
  value: Unit;
  onChange: (unit: Unit) => void;
  label?: string;
}

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

/** Belongs inside a card. */
export function UnitSelector({ label = 'Unit', ...props }: UnitSelectorProps) {
  return <SegmentedControl {...props} label={label} variant="inset" options={UNIT_OPTIONS} />;
}
