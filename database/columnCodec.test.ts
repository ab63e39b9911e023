import { sql } from 'kysely';

import { groupBy } from '@/lib/collections';
import { ENTITY_SCHEMAS } from '@/lib/schemas/entities';
import { buildBout, buildPractice } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

const records = {
  practices: [buildPractice({ isVisiting: false })],
  bouts: [buildBout({ scored: ['men'] })],
};

async function selectFirstRow(tableName, selection) {
  const { database } = await createTestContext({ records });
  return database.selectFrom(tableName).select(selection).executeTakeFirst();
}

it('decodes a boolean column under an alias', async () => {
  expect(await selectFirstRow('practices', 'isVisiting as visiting')).toEqual({ visiting: false });
});

it('decodes an array column under an alias', async () => {
  expect(await selectFirstRow('bouts', 'bouts.scored as points')).toEqual({ points: ['men'] });
});

it('does not decode an expression that has the name of a boolean column', async () => {
  expect(await selectFirstRow('practices', sql`count(*)`.as('isVisiting'))).toEqual({ isVisiting: 1 });
});

it('has one encoding for each field name across all entities', () => {
  const getEncoding = ({ def }) =>
    ['boolean', 'array', 'object'].find((type) => type === (def.innerType ?? def).type);
  const fields = Object.values(ENTITY_SCHEMAS).flatMap(({ shape }) => Object.entries(shape));
  const ambiguousNames = [...groupBy(fields, ([fieldName]) => fieldName)]
    .filter(([, entries]) => new Set(entries.map(([, schema]) => getEncoding(schema))).size > 1)
    .map(([fieldName]) => fieldName);
  expect(ambiguousNames).toEqual([]);
});
