import type { StackActionType } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { pickFields } from '@/lib/collections';
import type { ServiceContext } from '@/services/ServiceContext';
import { showToast } from '@/store/toastStore';

import { useExclusiveAction } from './useExclusiveAction';
import { useServiceMutation } from './useServiceMutation';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export type FormValues = Record<string, unknown>;

/** The part of an editor that the input of the field `Name` uses. */
export type FieldEditor<Name extends string, Value> = {
  values: Record<Name, Value>;
  setField(name: Name, value: Value): void;
  getErrorKey(name: Name, isTouched?: boolean): string | undefined;
};

type Submission<Output> = {
  values: Output;
  /** The fields that differ from the stored record. Writing only these preserves concurrent edits of the others. */
  changes: Partial<Output>;
};

export type EditorOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  /** The values of the stored record, or the defaults of a new one. */
  storedValues: NoInfer<Values>;
  /** Returns values that follow other fields. Each applies until the user sets that field. */
  getSuggestedValues?(values: NoInfer<Values>): Partial<NoInfer<Values>>;
  writeRecord(context: ServiceContext, submission: Submission<Output>): Promise<void>;
  /** Runs after every successful save. */
  onSaved?(submission: Submission<Output>): Promise<void>;
  /** Runs when the user leaves other than by Save or Delete. */
  onCancel?(): void;
};

export type Editor<Values> = {
  /** The stored values with the user's edits on top, so an unedited field follows a sync or another screen. */
  values: Values;
  setField<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  /** Returns the field's error once `isTouched` or after a save attempt. An edited field is touched by default. */
  getErrorKey(name: keyof Values, isTouched?: boolean): string | undefined;
  /** Validates and writes the form, then calls `nextAction`. After a failure the form keeps its values. */
  saveForm(nextAction: () => unknown): Promise<void>;
  saveAndClose(): Promise<void>;
  /** Dispatches `action`, by default a pop of this screen, without asking about unsaved changes. */
  closeScreens(action?: StackActionType): void;
};

const isDeepEqual = (left: unknown, right: unknown) => replaceEqualDeep(left, right) === left;

/** The form state, save flow and unsaved-changes guard that every editor shares. */
export function useEditor<Values extends FormValues, Output extends FormValues>(
  options: EditorOptions<Values, Output>,
): Editor<Values> {
  const { schema, storedValues, getSuggestedValues } = options;
  const { t } = useTranslation();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const values = { ...storedValues, ...getSuggestedValues?.({ ...storedValues, ...edits }), ...edits };
  const validation = schema.safeParse(values);
  const isChanged = (name: string) => !isDeepEqual(values[name], storedValues[name]);

  const closeScreens = useUnsavedChangesGuard(Object.keys(edits).some(isChanged), options.onCancel);
  const runExclusively = useExclusiveAction();
  const writeSubmission = useServiceMutation(options.writeRecord);

  const saveForm = (nextAction: () => unknown) =>
    runExclusively(async () => {
      setHasSubmitted(true);
      if (!validation.success) return showToast('error', t('validation.summary'));
      const submission = { values: validation.data, changes: pickFields(validation.data, isChanged) };
      Keyboard.dismiss();
      if (!(await writeSubmission(submission)).isSuccess) return;
      // An edit that was made during the write is kept for the next save.
      setEdits((latestEdits) => pickFields(latestEdits, (name) => latestEdits[name] !== edits[name]));
      await nextAction();
      await options.onSaved?.(submission);
    });

  return {
    values,
    setField: (name, value) => setEdits((latestEdits) => ({ ...latestEdits, [name]: value })),
    getErrorKey(name, isTouched = name in edits) {
      if (!isTouched && !hasSubmitted) return undefined;
      return validation.error?.issues.find(({ path }) => path[0] === name)?.message;
    },
    saveForm,
    saveAndClose: () =>
      saveForm(() => {
        showToast('success', t('common.savedToast'));
        closeScreens();
      }),
    closeScreens,
  };
}
