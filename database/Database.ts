import type { Kysely } from 'kysely';

import type { Tables } from '@/lib/schemas/entities';

/** Rows have the entity types, because the dialect converts boolean and JSON columns in both directions. */
export type Database = Kysely<Tables>;
