import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useReducer, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
  type UseFormSetValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ServiceContext } from '@/services/ServiceContext';
import { showToast } from '@/store/toastStore';

import { useExclusiveAction } from './useExclusiveAction';
import { useServiceMutation } from './useServiceMutation';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

type Submission<Values, Output> = {
  values: Output;
  /** The fields that differ from `previousValues`. Writing only these preserves concurrent edits of the others. */
  changes: Partial<Output>;
  previousValues: Values;
};

export type EditorOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  /** The values of the stored record, or the defaults of a new one. */
  storedValues: NoInfer<Values>;
  writeRecord(context: ServiceContext, submission: Submission<Values, Output>): Promise<void>;
  /** Runs after every successful save. */
  onSaved?(submission: Submission<Values, Output>): Promise<void>;
};

export type Editor<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** Increases when stored values replace those on screen. Uncontrolled inputs use it as their `key`. */
  revision: number;
  /** Sets a field as a user edit does. */
  setField: UseFormSetValue<Values>;
  /** Validates and writes the form, then calls `nextAction`. After a failure the form keeps its values. */
  saveForm(nextAction: () => unknown): Promise<void>;
  saveAndClose(): Promise<void>;
  closeScreens(screenCount?: number): void;
};

/** The form state, save flow and unsaved-changes guard that every editor shares. */
export function useEditor<Values extends FieldValues, Output extends FieldValues>({
  schema,
  storedValues,
  writeRecord,
  onSaved,
}: EditorOptions<Values, Output>): Editor<Values, Output> {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: storedValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;
  const closeScreens = useUnsavedChangesGuard(isDirty);
  const runExclusively = useExclusiveAction();
  const writeSubmission = useServiceMutation(writeRecord);
  const [revision, incrementRevision] = useReducer((count: number) => count + 1, 0);
  const previousValuesRef = useRef(storedValues);
  const appliedJsonRef = useRef(JSON.stringify(storedValues));

  // An unedited form follows the record when another screen or a sync changes it.
  useEffect(() => {
    const storedJson = JSON.stringify(storedValues);
    if (isDirty || storedJson === appliedJsonRef.current) return;
    appliedJsonRef.current = storedJson;
    previousValuesRef.current = storedValues;
    if (storedJson !== JSON.stringify(form.getValues())) incrementRevision();
    form.reset(storedValues);
  }, [form, isDirty, storedValues]);

  const saveForm: Editor<Values, Output>['saveForm'] = (nextAction) => {
    async function submitValues(values: Output) {
      const previousValues = previousValuesRef.current;
      const inputValues = form.getValues();
      const changedEntries = Object.entries(values).filter(
        ([fieldName]) => JSON.stringify(inputValues[fieldName]) !== JSON.stringify(previousValues[fieldName]),
      );
      const submission = {
        values,
        changes: Object.fromEntries(changedEntries) as Partial<Output>,
        previousValues,
      };
      if (!(await writeSubmission(submission)).isSuccess) return;
      previousValuesRef.current = inputValues;
      form.reset(inputValues);
      Keyboard.dismiss();
      await nextAction();
      await onSaved?.(submission);
    }
    return runExclusively(form.handleSubmit(submitValues, () => showToast('error', t('validation.summary'))));
  };

  const saveAndClose = () =>
    saveForm(() => {
      showToast('success', t('common.savedToast'));
      closeScreens();
    });

  const setField: UseFormSetValue<Values> = (fieldName, value) =>
    form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });

  return { form, revision, setField, saveForm, saveAndClose, closeScreens };
}
