import { useState } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SelectableRow } from '@/components/common/SelectableRow';
import type { SingleSelectProps } from '@/components/common/SingleSelectProps';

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
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={label} value={getOptionLabel(value)} onPress={() => setIsOpen(true)} />
      <BottomSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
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
