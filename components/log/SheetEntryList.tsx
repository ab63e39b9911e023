import { FlatList } from 'react-native';

import { ListSeparator } from '@/components/common/ScreenList';
import type { LogEntry } from '@/services/log/logEntries';

import { PressableEntryCard } from './EntryCard';
import { MonthGroupItem } from './MonthGroupItem';

type SheetEntryListProps = {
  entries: LogEntry[];
  hasMonthHeadings?: boolean;
  onPressEntry(entry: LogEntry): void;
};

export function SheetEntryList({ entries, hasMonthHeadings, onPressEntry }: SheetEntryListProps) {
  return (
    <FlatList
      data={entries}
      renderItem={({ item, index }) => {
        const card = <PressableEntryCard entry={item} onPress={onPressEntry} />;
        if (!hasMonthHeadings) return card;
        return (
          <MonthGroupItem date={item.date} previousDate={entries[index - 1]?.date}>
            {card}
          </MonthGroupItem>
        );
      }}
      ItemSeparatorComponent={ListSeparator}
    />
  );
}
