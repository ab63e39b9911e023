import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { THEME_SORT_ORDERS, type ThemeSortOrder } from '@/lib/themeHistory';

export function SortOrderControl(props: {
  value: ThemeSortOrder;
  onChange(sortOrder: ThemeSortOrder): void;
}) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('themeHistory.sortOrder')}
      options={THEME_SORT_ORDERS}
      getOptionLabel={(option) => t(`themeHistory.sortOrders.${option}`)}
      {...props}
    />
  );
}
