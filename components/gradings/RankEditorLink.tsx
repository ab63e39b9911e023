import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useRank } from '@/hooks/gradings/useRank';

import { RankCard } from './RankCard';
import type { RankDescription } from './useCountdownDescription';

/** Opens the rank editor. Without a `description`, it asks the user to set the rank or its date. */
export function RankEditorLink({ description }: { description: RankDescription | null }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDan, joinList } = useFormatters();
  const { currentDan } = useRank();
  const openEditor = () => navigation.navigate('RankEditor');
  if (!description) {
    return (
      <Card variant="rows">
        <ListRow
          icon="workspace-premium"
          title={t('rank.unsetTitle')}
          subtitle={
            currentDan === null
              ? t('rank.unsetDetail')
              : t('rank.dateMissing', { dan: formatDan(currentDan) })
          }
          onPress={openEditor}
        />
      </Card>
    );
  }
  return (
    <Touchable
      label={joinList([description.caption, description.value, description.detail])}
      onPress={openEditor}
    >
      <RankCard {...description} trailing={<Icon name="chevron-right" />} />
    </Touchable>
  );
}
