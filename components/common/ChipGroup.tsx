import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Columns } from './Columns';
import type { SingleSelectProps } from './SingleSelectProps';

const MIN_ROW_WIDTH = 228;

type ChipGroupProps<Value> = SingleSelectProps<Value> & {
  columnCount?: number;
  /** A shorter visible text than the accessibility label. */
  getOptionText?(option: Value): string;
};

/** A grid of chips: radio buttons, or buttons that can be tapped repeatedly when `value` is undefined. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  getOptionText = getOptionLabel,
  value,
  onChange,
  columnCount = 3,
}: ChipGroupProps<Value>) {
  const isSelectable = value !== undefined;
  return (
    <Columns
      role={isSelectable ? 'radiogroup' : 'group'}
      aria-label={label}
      maxColumnCount={columnCount}
      minColumnWidth={MIN_ROW_WIDTH / columnCount}
    >
      {options.map((option) => (
        <Chip
          key={option}
          text={getOptionText(option)}
          label={getOptionLabel(option)}
          isSelected={isSelectable ? option === value : undefined}
          isRepeatable={!isSelectable}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 0 },
});
