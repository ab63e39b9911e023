import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';

const sourceText = ['app', 'components', 'hooks', 'lib']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => path.join(directory, fileName)),
  )
  .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');

// A template such as `rating.${rating}` references every key that matches it.
const templatePatterns = [...sourceText.matchAll(/\bt\(`([^`]+)`/g)].map(
  ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
);

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

it('has no key that the source does not reference', () => {
  const isReferenced = (key) =>
    sourceText.includes(`'${key}'`) || templatePatterns.some((pattern) => pattern.test(key));
  expect(listKeys(en).filter((key) => !isReferenced(key))).toEqual([]);
});
