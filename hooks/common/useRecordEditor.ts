import { StackActions } from '@react-navigation/native';
import { useRef } from 'react';

import { findRecord } from '@/database/reads';
import { deleteUnusedRecord } from '@/database/writes';
import type { TableName } from '@/lib/schemas/entities';
import type { ServiceContext } from '@/services/ServiceContext';

import { useConfirmedDelete, type DeletePrompt } from './useConfirmedDelete';
import { useEditor, type EditorOptions, type FormValues } from './useEditor';
import { useServiceMutation } from './useServiceMutation';

type RecordEditorOptions<Values, Output> = Omit<EditorOptions<Values, Output>, 'writeRecord' | 'onCancel'> & {
  tableName: TableName;
  id: string;
  isSaved: boolean;
  createRecord(context: ServiceContext, id: string, values: NoInfer<Output>): Promise<void>;
  updateRecord(context: ServiceContext, id: string, changes: Partial<NoInfer<Output>>): Promise<void>;
  deleteRecord(context: ServiceContext, id: string): Promise<void>;
  deletePrompt: DeletePrompt;
  /** The number of the record's open screens, the editor included. A delete closes all of them. */
  screenCount?: number;
};

/** An editor of one database record: the first save creates it, and later saves write the changed fields. */
export function useRecordEditor<Values extends FormValues, Output extends FormValues>(
  options: RecordEditorOptions<Values, Output>,
) {
  const { tableName, id } = options;
  const confirmAndDelete = useConfirmedDelete(options.deleteRecord);
  const deleteIfUnused = useServiceMutation(deleteUnusedRecord);
  // Opening a child screen saves a new record even when the user has entered nothing.
  const isCreatedWithoutInputRef = useRef(false);

  const editor = useEditor({
    ...options,
    async writeRecord(context, { values, changes }) {
      if (await findRecord(context, tableName, id)) return options.updateRecord(context, id, changes);
      await options.createRecord(context, id, values);
      isCreatedWithoutInputRef.current = Object.keys(changes).length === 0;
    },
    onCancel() {
      if (isCreatedWithoutInputRef.current) void deleteIfUnused(tableName, id);
    },
  });

  async function deleteAndClose() {
    if (await confirmAndDelete(id, options.deletePrompt))
      editor.closeScreens(StackActions.pop(options.screenCount));
  }

  return { ...editor, deleteAndClose: options.isSaved ? deleteAndClose : null };
}
