import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Adapters } from '@/adapters/Adapters';
import { useCurrentDate } from '@/hooks/common/useCurrentDate';
import { LocalizationContext } from '@/hooks/common/useLocalization';
import { createFormatters } from '@/lib/formatters';
import { resolveLanguage } from '@/lib/resolveLanguage';
import { createI18n } from '@/locales/createI18n';
import { useSettingsStore } from '@/store/settingsStore';

export function LocalizationProvider({
  getCurrentTime,
  children,
}: PropsWithChildren<Pick<Adapters, 'getCurrentTime'>>) {
  const languageSetting = useSettingsStore((settings) => settings.language);
  const deviceLocales = useLocales();
  const [{ regionCode }] = deviceLocales;
  const deviceLanguageCodes = deviceLocales.map((locale) => locale.languageCode);
  const language = resolveLanguage(languageSetting, deviceLanguageCodes);
  const today = useCurrentDate(getCurrentTime);
  const [calendar] = useCalendars();
  const is24Hour = calendar.uses24hourClock ?? true;
  // expo-localization numbers the weekdays from 1 (Sunday).
  const firstWeekdayIndex = (calendar.firstWeekday ?? 1) - 1;

  const i18n = useMemo(() => createI18n(language), [language]);
  const localization = useMemo(() => {
    const formatters = createFormatters({ t: i18n.t, language, regionCode, is24Hour, today });
    return { language, today, is24Hour, firstWeekdayIndex, formatters };
  }, [i18n, language, regionCode, today, is24Hour, firstWeekdayIndex]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
