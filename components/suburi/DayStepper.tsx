import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { getMaxRecordDate, shiftDate, type IsoDate } from '@/lib/dates';
import { showToast } from '@/store/toastStore';

export function DayStepper({ date, onChange }: { date: IsoDate; onChange(date: IsoDate): void }) {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay, formatShortDate } = useFormatters();
  const maxDate = getMaxRecordDate(useToday());
  const relativeDay = formatRelativeDay(date);
  const title = relativeDay
    ? t('common.dayWithDetail', { day: relativeDay, detail: formatShortDate(date) })
    : formatDay(date);

  function stepDate(offset: number) {
    const nextDate = shiftDate(date, offset);
    if (nextDate > maxDate) showToast('error', t('validation.futureDate'));
    else onChange(nextDate);
  }

  return (
    <Card variant="bare">
      <Stepper
        title={title}
        previousLabel={t('suburi.previousDay')}
        nextLabel={t('suburi.nextDay')}
        onStep={stepDate}
      />
    </Card>
  );
}
