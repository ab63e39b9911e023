import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

import { renderPrivacyPolicy } from './renderPrivacyPolicy';

it.each(Object.entries({ en, ja }))('contains every paragraph of the %s policy', (_language, { privacy }) => {
  const paragraphs = Object.values(privacy.topics).flatMap(({ text }) => text.split('\n\n'));
  const html = renderPrivacyPolicy();
  expect(paragraphs.filter((paragraph) => !html.includes(`<p>${paragraph}</p>`))).toEqual([]);
});

it('loads no external resource', () => {
  expect(renderPrivacyPolicy()).not.toMatch(/https?:|src=/);
});
