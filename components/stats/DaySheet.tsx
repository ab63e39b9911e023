import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SheetEntryList } from '@/components/log/SheetEntryList';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { useDayEntries, useOpenLogEditor } from '@/hooks/log/useLog';
import { useQuickSuburiTotal } from '@/hooks/suburi/useSuburi';
import type { IsoDate } from '@/lib/dates';

type DaySheetProps = { control: OverlayControl; date: IsoDate };

export function DaySheet({ date, control }: DaySheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <BottomSheet title={useFormatters().formatDay(date)} control={control}>
      <DayEntries date={date} control={control} />
      <Button
        variant="secondary"
        icon="add"
        label={t('practice.newTitle')}
        onPress={() => control.closeOverlay(() => navigation.navigate('PracticeEditor', { date }))}
      />
    </BottomSheet>
  );
}

function DayEntries({ date, control }: DaySheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const entriesQuery = useDayEntries(date);
  const suburiQuery = useQuickSuburiTotal(date);
  const openEditor = useOpenLogEditor();
  if (!entriesQuery.data) return <QueryFallback query={entriesQuery} cardCount={1} />;
  if (suburiQuery.data === undefined) return <QueryFallback query={suburiQuery} cardCount={1} />;

  const entries = entriesQuery.data;
  const swingCount = suburiQuery.data;
  if (entries.length === 0 && swingCount === 0) {
    return (
      <Card>
        <EmptyHint icon="event" message={t('stats.emptyDay')} />
      </Card>
    );
  }
  return (
    <>
      {entries.length > 0 && (
        <SheetEntryList
          entries={entries}
          onPressEntry={(entry) => control.closeOverlay(() => openEditor(entry))}
        />
      )}
      {swingCount > 0 && (
        <Card variant="rows">
          <ListRow
            icon="repeat"
            title={t('stats.quickSuburi')}
            subtitle={t('suburi.swingCount', { count: swingCount, value: formatNumber(swingCount) })}
            onPress={() => control.closeOverlay(() => navigation.navigate('Suburi', { date }))}
          />
        </Card>
      )}
    </>
  );
}
