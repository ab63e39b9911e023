import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { FooterSummary } from '@/components/common/FooterSummary';
import { Footnote } from '@/components/common/Footnote';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SectionLabel } from '@/components/common/SectionHeader';
import { CounterRow } from '@/components/suburi/CounterRow';
import { DayStepper } from '@/components/suburi/DayStepper';
import { PracticeTotalsCard } from '@/components/suburi/PracticeTotalsCard';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useQuickSuburiDate } from '@/hooks/suburi/useQuickSuburiDate';
import { useSuburiCounts } from '@/hooks/suburi/useSuburi';
import { sumBy } from '@/lib/collections';

export function SuburiScreen({ navigation, route }: ScreenProps<'Suburi'>) {
  const { t } = useTranslation();
  const { formatQuantity, formatSuburiType, formatSuburiExplanation } = useFormatters();
  const { practiceId } = route.params;
  const { date, setDate } = useQuickSuburiDate(route.params.date);
  const { query, rows, setCount } = useSuburiCounts(practiceId ? { practiceId } : { practiceId: null, date });
  const title = practiceId ? t('suburi.title') : t('suburi.quickTitle');
  if (!query.data) return <FallbackScreen title={title} query={query} />;

  const { practiceTotals } = query.data;
  const hasPracticeTotals = practiceTotals.length > 0;
  const totalCount = sumBy(rows, (row) => row.count) + sumBy(practiceTotals, (total) => total.totalCount);
  const explanation = t('suburi.explanation');
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          <FooterSummary
            isEmphasized
            label={hasPracticeTotals ? t('suburi.dayTotal') : t('suburi.total')}
            value={formatQuantity(totalCount, 'swings')}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} style={LAYOUT.grow} />
        </>
      }
    >
      {!practiceId && <DayStepper date={date} onChange={setDate} />}
      {hasPracticeTotals && (
        <PracticeTotalsCard
          totals={practiceTotals}
          onPressPractice={(id) => navigation.push('Suburi', { practiceId: id })}
        />
      )}
      {explanation !== '' && <SectionLabel text={explanation} />}
      <RowGroup>
        {rows.map(({ key, type, count }) => (
          <CounterRow
            key={key}
            name={formatSuburiType(type)}
            explanation={formatSuburiExplanation(type)}
            count={count}
            onChange={(nextCount) => setCount(type.id, nextCount)}
          />
        ))}
      </RowGroup>
      <Footnote text={t('suburi.hint')} />
    </Screen>
  );
}
