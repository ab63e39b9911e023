import { BottomSheet } from '@/components/common/BottomSheet';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SelectableRow } from '@/components/common/SelectableRow';
import type { SingleSelectProps } from '@/components/common/SingleSelectProps';
import { useOverlay } from '@/hooks/common/useOverlay';

type OptionRowProps<Value> = SingleSelectProps<Value> & { icon: IconName; value: Value };

/** A row that shows the current option and opens a sheet of all options. */
export function OptionRow<Value extends string>({
  icon,
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const sheet = useOverlay();

  function selectOption(option: Value) {
    sheet.closeOverlay(() => onChange(option));
  }

  return (
    <>
      <ListRow icon={icon} title={label} value={getOptionLabel(value)} onPress={sheet.openOverlay} />
      <BottomSheet title={label} control={sheet}>
        <RowGroup>
          {options.map((option) => (
            <SelectableRow
              key={option}
              role="radio"
              title={getOptionLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
