import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ServiceContext } from '@/services/ServiceContext';

import { useConfirmedDelete, type DeletePrompt } from './useConfirmedDelete';
import { useEditor, type EditorOptions } from './useEditor';

type RecordEditorOptions<Values, Output> = Omit<EditorOptions<Values, Output>, 'writeRecord'> & {
  id: string;
  isSaved: boolean;
  createRecord(context: ServiceContext, id: string, values: NoInfer<Output>): Promise<void>;
  updateRecord(
    context: ServiceContext,
    id: string,
    changes: Partial<NoInfer<Output>>,
    previousValues: NoInfer<Values>,
  ): Promise<void>;
  deleteRecord(context: ServiceContext, id: string): Promise<void>;
  deletePrompt: DeletePrompt;
  /** Set when the record's detail screen is below the editor; a delete closes both. */
  hasDetailScreen?: boolean;
};

/** An editor of one database record: the first save creates it, and later saves write the changed fields. */
export function useRecordEditor<Values extends FieldValues, Output extends FieldValues>(
  options: RecordEditorOptions<Values, Output>,
) {
  const { id, isSaved, schema, storedValues, onSaved } = options;
  const confirmAndDelete = useConfirmedDelete(options.deleteRecord);
  // isSaved lags behind the first save until the editor's query has refetched.
  const isCreatedRef = useRef(isSaved);

  const editor = useEditor({
    schema,
    storedValues,
    onSaved,
    async writeRecord(context, { values, changes, previousValues }) {
      if (isCreatedRef.current) return options.updateRecord(context, id, changes, previousValues);
      await options.createRecord(context, id, values);
      isCreatedRef.current = true;
    },
  });

  async function deleteAndClose() {
    if (await confirmAndDelete(id, options.deletePrompt))
      editor.closeScreens(options.hasDetailScreen ? 2 : 1);
  }

  return { ...editor, deleteAndClose: isSaved ? deleteAndClose : null };
}
