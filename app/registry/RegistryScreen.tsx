import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SearchField } from '@/components/fields/SearchField';
import { DojoList, PersonList } from '@/components/registry/RegistryLists';
import { SyncPausedLine } from '@/components/sync/SyncPausedLine';

const SECTION_NAMES = ['persons', 'dojos'] as const;
const SECTIONS = {
  persons: { List: PersonList, editorRouteName: 'PersonEditor' },
  dojos: { List: DojoList, editorRouteName: 'DojoEditor' },
} as const;

export function RegistryScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('persons');
  const [searchText, setSearchText] = useState('');
  const { List, editorRouteName } = SECTIONS[sectionName];
  const openNewEditor = () => navigation.navigate(editorRouteName, {});

  return (
    <Screen
      hasList
      header={
        <>
          <TabHeader
            title={t('tabs.Registry')}
            action={<Button size="sm" icon="add" label={t('common.add')} onPress={openNewEditor} />}
          />
          <SyncPausedLine />
          <SearchField label={t('registry.search')} searchText={searchText} onChangeText={setSearchText} />
          <SegmentedControl
            label={t('tabs.Registry')}
            options={SECTION_NAMES}
            getOptionLabel={(option) => t(`registry.${option}`)}
            value={sectionName}
            onChange={setSectionName}
          />
        </>
      }
    >
      <List searchText={searchText} onClearSearch={() => setSearchText('')} onAdd={openNewEditor} />
    </Screen>
  );
}
