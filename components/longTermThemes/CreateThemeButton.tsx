import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useThemeFromSource } from '@/hooks/longTermThemes/useLongTermThemes';
import type { LongTermThemeSource } from '@/services/longTermThemes/longTermThemes';

type CreateThemeButtonProps = LongTermThemeSource & {
  /** The current advice or reflection. */
  text: string;
  saveForm(nextAction: () => unknown): void;
};

/** Saves the editor, then makes a long-term theme from its advice or reflection. */
export function CreateThemeButton({ source, sourceId, text, saveForm }: CreateThemeButtonProps) {
  const { t } = useTranslation();
  const { hasTheme, createTheme } = useThemeFromSource({ source, sourceId }, text);
  if (hasTheme) return <Banner icon="check-circle" tone="neutral" message={t('longTerm.created')} />;
  return (
    <Button
      variant="secondary"
      icon="flag"
      label={t(`longTerm.createFrom.${source}`)}
      disabled={text.trim() === ''}
      onPress={() => saveForm(createTheme)}
    />
  );
}
