import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { TextField } from '@/components/fields/TextField';
import { useRecord, useRecordId } from '@/hooks/common/useRecord';
import { useSuburiTypeEditor } from '@/hooks/suburi/useSuburi';
import type { SuburiType } from '@/lib/schemas/entities';

export function SuburiTypeEditorScreen({ route }: ScreenProps<'SuburiTypeEditor'>) {
  const { t } = useTranslation();
  const typeId = useRecordId(route.params.typeId);
  const query = useRecord('suburiTypes', typeId);
  if (query.data === undefined) return <FallbackScreen title={t('suburi.typeTitle')} query={query} />;
  return <SuburiTypeForm typeId={typeId} type={query.data} />;
}

function SuburiTypeForm({ typeId, type }: { typeId: string; type: SuburiType | null }) {
  const { t } = useTranslation();
  const editor = useSuburiTypeEditor(typeId, type);
  return (
    <EditorScreen title={t('suburi.typeTitle')} editor={editor}>
      <TextField
        editor={editor}
        name="name"
        label={t('common.name')}
        placeholder={t('suburi.typePlaceholder')}
        autoFocus={!type}
      />
    </EditorScreen>
  );
}
