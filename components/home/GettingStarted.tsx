import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RatingMarks, SELECTABLE_RATINGS } from '@/components/practices/RatingMark';

export function GettingStarted() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow icon="flag" title={t('home.planStep')} subtitle={t('home.planStepDetail')} />
      <ListRow
        icon="fact-check"
        title={t('review.title')}
        subtitle={t('home.reviewStepDetail')}
        accessory={<RatingMarks ratings={SELECTABLE_RATINGS} />}
      />
      <ListRow icon="redo" title={t('home.carryStep')} subtitle={t('home.carryStepDetail')} />
    </RowGroup>
  );
}
