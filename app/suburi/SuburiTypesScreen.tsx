import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SectionLabel } from '@/components/common/SectionHeader';
import { IconTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useSuburiTypes } from '@/hooks/suburi/useSuburi';

export function SuburiTypesScreen({ navigation }: ScreenProps<'SuburiTypes'>) {
  const { t } = useTranslation();
  const { formatSuburiType, formatSuburiExplanation } = useFormatters();
  const query = useSuburiTypes();
  if (!query.data) return <FallbackScreen title={t('suburi.typesTitle')} query={query} />;

  const customTypes = query.data.filter((type) => !type.builtin);
  const builtinTypes = query.data.filter((type) => type.builtin);
  return (
    <Screen header={<StackHeader title={t('suburi.typesTitle')} />}>
      <SectionLabel text={t('suburi.customTypes')} />
      <RowGroup>
        {customTypes.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="repeat"
            title={name}
            onPress={() => navigation.navigate('SuburiTypeEditor', { typeId: id })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="add" isSolid />}
          title={t('suburi.addType')}
          onPress={() => navigation.navigate('SuburiTypeEditor', {})}
        />
      </RowGroup>
      <SectionLabel text={t('suburi.builtinTypes')} />
      <RowGroup>
        {builtinTypes.map((type) => (
          <ListRow
            key={type.id}
            leading={<IconTile icon="repeat" tone="neutral" />}
            title={formatSuburiType(type)}
            subtitle={formatSuburiExplanation(type)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
