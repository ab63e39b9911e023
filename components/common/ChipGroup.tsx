import { Chip } from './Chip';
import { Columns } from './Columns';
import type { SingleSelectProps } from './SingleSelectProps';

const MIN_ROW_WIDTH = 240;

type ChipGroupProps<Value> = SingleSelectProps<Value> & { columnCount?: number };

export function ChipGroup<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  columnCount = 3,
}: ChipGroupProps<Value>) {
  return (
    <Columns
      role="radiogroup"
      aria-label={label}
      maxColumnCount={columnCount}
      minColumnWidth={MIN_ROW_WIDTH / columnCount}
    >
      {options.map((option) => (
        <Chip
          key={option}
          text={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Columns>
  );
}
