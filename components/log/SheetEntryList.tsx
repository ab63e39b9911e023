import { FlatList } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import type { LogEntry } from '@/services/log/logEntries';

import { PressableEntryCard } from './EntryCard';

type SheetEntryListProps = { entries: LogEntry[]; onPressEntry(entry: LogEntry): void };

export function SheetEntryList({ entries, onPressEntry }: SheetEntryListProps) {
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <PressableEntryCard entry={item} onPress={onPressEntry} />}
      contentContainerStyle={LAYOUT.stack}
    />
  );
}
