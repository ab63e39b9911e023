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
import { useAdapters } from '@/hooks/common/useRuntime';

const SECTION_NAMES = ['persons', 'dojos'] as const;

export function RegistryScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { generateId } = useAdapters();
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('persons');
  const [searchText, setSearchText] = useState('');
  const [newRecordId, setNewRecordId] = useState<string | null>(null);
  const List = sectionName === 'persons' ? PersonList : DojoList;

  function changeSearchText(text: string) {
    setSearchText(text);
    setNewRecordId(null);
  }

  function openNewEditor() {
    const id = generateId();
    const initialName = searchText.trim();
    setNewRecordId(id);
    if (sectionName === 'persons') navigation.navigate('PersonEditor', { personId: id, initialName });
    else navigation.navigate('DojoEditor', { dojoId: id, initialName });
  }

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
          <SearchField label={t('registry.search')} searchText={searchText} onChangeText={changeSearchText} />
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
      <List
        searchText={searchText}
        newRecordId={newRecordId}
        onClearSearch={() => changeSearchText('')}
        onAdd={openNewEditor}
      />
    </Screen>
  );
}
