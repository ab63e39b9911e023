import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LAYOUT } from '@/components/theme/layout';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { StackHeader } from './ScreenHeader';

type EditorScreenProps = {
  title: string;
  editor: {
    saveAndClose(): void;
    /** Null or absent while the record is unsaved. */
    deleteAndClose?: (() => void) | null;
  };
  secondaryAction?: ReactNode;
  children: ReactNode;
};

/** A Screen with Save in the action bar and, for a saved record, Delete in the header. */
export function EditorScreen({ title, editor, secondaryAction, children }: EditorScreenProps) {
  const { t } = useTranslation();
  const deleteButton = editor.deleteAndClose && (
    <IconButton icon="delete-outline" label={t('common.delete')} onPress={editor.deleteAndClose} />
  );
  return (
    <Screen
      header={<StackHeader title={title} action={deleteButton} />}
      footer={
        <>
          {secondaryAction}
          <Button label={t('common.save')} onPress={editor.saveAndClose} style={LAYOUT.grow} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
