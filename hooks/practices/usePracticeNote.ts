import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateListener } from '@/hooks/common/useAppStateListener';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useUnsavedChangesGuard } from '@/hooks/common/useUnsavedChangesGuard';
import { longTextField } from '@/lib/schemas/formFields';
import { savePracticeNote } from '@/services/practices/practiceNotes';

const WRITE_DEBOUNCE_MS = 500;

/** The text as it was last typed. */
type Draft = { text: string; status: 'unsaved' | 'failed' | 'saved' };

/** Writes the note after a pause in typing, and on blur, leaving and backgrounding. Only typed text is written. */
export function usePracticeNote(practiceId: string, storedText: string) {
  const writeNote = useServiceMutation(savePracticeNote);
  const [draft, setDraft] = useState<Draft>({ text: storedText, status: 'saved' });
  const { data: validText, error } = longTextField.safeParse(draft.text);
  const errorKey = draft.status === 'failed' ? 'noteNotSaved' : error?.issues[0]?.message;

  async function saveDraft() {
    if (draft.status === 'saved' || validText === undefined) return;
    const { isSuccess } = await writeNote(practiceId, validText);
    setDraft((latestDraft) =>
      latestDraft === draft ? { ...draft, status: isSuccess ? 'saved' : 'failed' } : latestDraft,
    );
  }

  const saveLatestDraft = useEffectEvent(() => void saveDraft());
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (draft.status !== 'unsaved') return;
    const timer = setTimeout(() => saveLatestDraft(), WRITE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  // The cleanup runs when another screen opens above this one, and when this one closes.
  useEffect(() => () => saveLatestDraft(), [isScreenFocused]);
  useAppStateListener(() => void saveDraft());
  useUnsavedChangesGuard(errorKey !== undefined);

  // The stored note is trimmed. While it matches the draft, the draft stays, so a typed space is not removed.
  const isDraftOutdated = draft.status === 'saved' && validText !== storedText;
  return {
    text: isDraftOutdated ? storedText : draft.text,
    errorKey,
    changeText: (text: string) => setDraft({ text, status: 'unsaved' }),
    saveDraft,
  };
}
