import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionHeader';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { getMonthStart } from '@/lib/calendar';
import type { IsoDate } from '@/lib/dates';

type MonthGroupItemProps = { date: IsoDate; previousDate: IsoDate | undefined; children: ReactNode };

/** Puts the month's heading above a list item whose month differs from that of the previous item. */
export function MonthGroupItem({ date, previousDate, children }: MonthGroupItemProps) {
  const { formatDate } = useFormatters();
  const isFirstOfMonth = !previousDate || getMonthStart(previousDate) !== getMonthStart(date);
  return (
    <View style={LAYOUT.stack}>
      {isFirstOfMonth && <SectionLabel text={formatDate(date, 'monthAndYear')} />}
      {children}
    </View>
  );
}
