import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SheetEntryList } from '@/components/log/SheetEntryList';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { useDayEntries, useOpenLogEditor } from '@/hooks/log/useLog';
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
  const { t } = useTranslation();
  const query = useDayEntries(date);
  const openEditor = useOpenLogEditor();
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  if (query.data.length === 0) {
    return (
      <Card>
        <EmptyHint icon="event" message={t('stats.emptyDay')} />
      </Card>
    );
  }
  return (
    <SheetEntryList
      entries={query.data}
      onPressEntry={(entry) => control.closeOverlay(() => openEditor(entry))}
    />
  );
}
