import { createInstance, type i18n } from 'i18next';

import { en, type Translation } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const RESOURCES = { en: { translation: en }, ja: { translation: ja } };

export function createI18n(language: keyof typeof RESOURCES): i18n {
  const instance = createInstance();
  // Text components render strings literally, so HTML escaping would corrupt names such as O'Neil.
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
