import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components/fields/LabeledInput';
import { usePracticeNote } from '@/hooks/practices/usePracticeNote';

export function PracticeNoteField({ practiceId, storedText }: { practiceId: string; storedText: string }) {
  const { t } = useTranslation();
  const { text, errorKey, changeText, saveDraft } = usePracticeNote(practiceId, storedText);
  return (
    <LabeledInput
      variant="multiline"
      label={t('note.title')}
      placeholder={t('note.placeholder')}
      text={text}
      errorKey={errorKey}
      onChangeText={changeText}
      onBlur={saveDraft}
    />
  );
}
