import { buildSuburiType } from '@/test/builders';

import { isSuburiTypeNameTaken } from './isSuburiTypeNameTaken';

const TYPES = [buildSuburiType({ id: 'sayuMen', builtin: true }), buildSuburiType({ name: 'Katate men' })];

it.each(['Katate men', 'KATATE-MEN', 'ｋａｔａｔｅ　ｍｅｎ'])(
  'is true for the custom name typed as %j',
  (name) => {
    expect(isSuburiTypeNameTaken(name, TYPES)).toBe(true);
  },
);

it.each(['Sayu-men', 'sayu men', '左右面'])('is true for the built-in name %j', (name) => {
  expect(isSuburiTypeNameTaken(name, TYPES)).toBe(true);
});

it('is false for a name that only contains an existing one', () => {
  expect(isSuburiTypeNameTaken('Katate sayu-men', TYPES)).toBe(false);
});
