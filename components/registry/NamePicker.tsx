import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card, Divider } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { EmptyHint } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';
import { IconTile } from '@/components/common/Tile';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { SearchField } from '@/components/fields/SearchField';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useAdapters } from '@/hooks/common/useRuntime';
import { useNamesakePrompt } from '@/hooks/registry/useNamesakeGuard';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { filterByName, listNamesakes } from '@/lib/nameSearch';
import { nameField } from '@/lib/schemas/formFields';

type NamePickerProps<Item> = {
  query: QueryState & { data: Item[] | undefined };
  renderRow(item: Item, clearSearch: () => void): ReactElement;
  createItem(id: string, input: { name: string }): Promise<{ isSuccess: boolean }>;
  onCreated(id: string): void;
};

/** The content of a picker sheet: a search field, the matches with exact ones first, then a row that creates one. */
export function NamePicker<Item extends { id: string; name: string }>({
  query,
  renderRow,
  createItem,
  onCreated,
}: NamePickerProps<Item>) {
  const { t } = useTranslation();
  const { generateId } = useAdapters();
  const runExclusively = useExclusiveAction();
  const [searchText, setSearchText] = useState('');
  const [hasCreateFailed, setHasCreateFailed] = useState(false);
  const { data: newName, error: nameError } = nameField.safeParse(searchText);
  const allItems = query.data ?? [];
  const namesakes = listNamesakes(allItems, searchText);
  const items = [...new Set([...namesakes, ...filterByName(allItems, searchText)])];
  const clearSearch = () => setSearchText('');

  async function createNamedItem(name: string) {
    const id = generateId();
    const { isSuccess } = await createItem(id, { name });
    setHasCreateFailed(!isSuccess);
    if (!isSuccess) return;
    clearSearch();
    onCreated(id);
  }

  // Without the records, a namesake could not be detected.
  const createRow =
    newName && query.data ? (
      <View>
        {items.length > 0 && <Divider />}
        <CreateRow
          name={newName}
          hasNamesake={namesakes.length > 0}
          onCreate={() => runExclusively(() => createNamedItem(newName))}
        />
      </View>
    ) : null;

  return (
    <View style={[LAYOUT.fill, LAYOUT.stack]}>
      <SearchField
        label={t('registry.searchOrCreate')}
        searchText={searchText}
        onChangeText={setSearchText}
      />
      <FieldMessage errorKey={nameError?.issues[0]?.message} text={searchText} maxLength={MAX_NAME_LENGTH} />
      {hasCreateFailed && <Banner icon="error" tone="danger" message={t('errors.saveFailed')} />}
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && !createRow && (
        <Card>
          <EmptyHint icon="edit" message={t('registry.typeToCreate')} />
        </Card>
      )}
      {(items.length > 0 || createRow) && (
        <Card variant="bare" style={styles.listCard}>
          <FlatList
            data={items}
            renderItem={({ item }) => renderRow(item, clearSearch)}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={createRow}
            initialNumToRender={15}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.listContent}
          />
        </Card>
      )}
    </View>
  );
}

type CreateRowProps = { name: string; hasNamesake: boolean; onCreate(): void };

function CreateRow({ name, hasNamesake, onCreate }: CreateRowProps) {
  const { t } = useTranslation();
  const dialog = useOverlay();
  const namesakePrompt = useNamesakePrompt(name);
  return (
    <>
      <ListRow
        leading={hasNamesake ? <IconTile icon="add" tone="neutral" /> : <IconTile icon="add" isSolid />}
        title={t(hasNamesake ? 'registry.createAnother' : 'registry.create', { name })}
        titleColor={hasNamesake ? 'secondary' : 'accent'}
        trailing={null}
        onPress={hasNamesake ? dialog.openOverlay : onCreate}
      />
      <Dialog
        {...namesakePrompt}
        control={dialog}
        onChoice={(choice) => choice === 'confirm' && onCreate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listCard: { flexShrink: 1, overflow: 'hidden' },
  listContent: { paddingHorizontal: SPACING.lg },
});
