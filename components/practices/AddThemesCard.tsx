import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';

/** Replaces the theme list of a practice without themes. */
export function AddThemesCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow
        icon="flag"
        title={t('review.addThemes')}
        subtitle={t('review.addThemesDetail')}
        onPress={onPress}
      />
    </Card>
  );
}
