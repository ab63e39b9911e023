// Model-written text. A theme has note sentences for each rating; `{partner}` stands for a partner's name.
import type { Language } from '@/lib/schemas/settings';

import { en } from './en';
import { ja } from './ja';

export type Vocabulary = typeof en;
export type ThemeName = keyof Vocabulary['themes'];

export const VOCABULARIES: Record<Language, Vocabulary> = { en, ja };
export const LANGUAGES: Language[] = ['en', 'ja'];
export const SENTENCE_SEPARATORS = { en: ' ', ja: '' };
export const PARTNER_PLACEHOLDER = '{partner}';
