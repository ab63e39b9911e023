import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { LongTermThemeRow } from '@/components/longTermThemes/LongTermThemeRow';
import type { LongTermOverview } from '@/services/longTermThemes/longTermThemes';

export function LongTermSection({ themes, hiddenCount }: LongTermOverview) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const openList = () => navigation.navigate('LongTermThemes');
  return (
    <>
      <SectionHeader
        title={t('longTerm.title')}
        action={<Button variant="text" size="sm" label={t('common.seeAll')} onPress={openList} />}
      />
      <RowGroup>
        {themes.map((theme) => (
          <LongTermThemeRow key={theme.id} theme={theme} maxTitleLines={3} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('longTerm.more', { count: hiddenCount })}
            titleColor="accent"
            onPress={openList}
          />
        )}
        {themes.length === 0 && (
          <ListRow
            icon="add"
            title={t('longTerm.add')}
            subtitle={t('longTerm.addDetail')}
            onPress={() => navigation.navigate('LongTermThemeEditor', {})}
          />
        )}
      </RowGroup>
    </>
  );
}
