import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { FooterSummary } from '@/components/common/FooterSummary';
import { Footnote } from '@/components/common/Footnote';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { CounterRow } from '@/components/suburi/CounterRow';
import { DayStepper } from '@/components/suburi/DayStepper';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { useSuburiCounts } from '@/hooks/suburi/useSuburi';
import { sumBy } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';

export function SuburiScreen({ navigation, route }: ScreenProps<'Suburi'>) {
  const { t } = useTranslation();
  const { formatQuantity, formatSuburiType } = useFormatters();
  const { practiceId } = route.params;
  const today = useToday();
  // Until the user steps to another day, Quick suburi follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const { query, session, rows, setCount } = useSuburiCounts(
    practiceId ? { practiceId } : { practiceId: null, date: selectedDate ?? today },
  );
  const title = practiceId ? t('suburi.title') : t('suburi.quickTitle');
  const totalCount = sumBy(rows, (row) => row.count);
  if (!query.data) return <FallbackScreen title={title} query={query} />;

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          <FooterSummary
            isEmphasized
            label={t('suburi.total')}
            value={formatQuantity(totalCount, 'swings')}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} style={LAYOUT.grow} />
        </>
      }
    >
      {session.practiceId === null && <DayStepper date={session.date} onChange={setSelectedDate} />}
      <RowGroup>
        {rows.map(({ key, type, count }) => (
          <CounterRow
            key={key}
            name={formatSuburiType(type)}
            count={count}
            onChange={(nextCount) => setCount(type.id, nextCount)}
          />
        ))}
      </RowGroup>
      <Footnote text={t('suburi.hint')} />
    </Screen>
  );
}
