import { FlatList } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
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
      renderItem={({ item, index }) => (
        <MonthGroupItem
          date={item.date}
          previousDate={hasMonthHeadings ? entries[index - 1]?.date : item.date}
        >
          <PressableEntryCard entry={item} onPress={onPressEntry} />
        </MonthGroupItem>
      )}
      contentContainerStyle={LAYOUT.stack}
    />
  );
}
