import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const SELECTION_ICONS = {
  radio: { selected: 'radio-button-checked', unselected: 'radio-button-unchecked' },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
} satisfies Record<string, Record<string, IconName>>;

type SelectableRowProps = ListRowProps & {
  role: keyof typeof SELECTION_ICONS;
  isSelected: boolean;
  onPress(): void;
};

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps) {
  const icon = SELECTION_ICONS[rowProps.role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={<Icon name={icon} size="md" color={isSelected ? 'accent' : 'secondary'} />}
      {...rowProps}
    />
  );
}
