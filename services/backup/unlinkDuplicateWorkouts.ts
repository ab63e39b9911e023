import { sql } from 'kysely';

import type { Database } from '@/database/Database';

/**
 * Leaves each workoutId on the earliest-created live practice that holds it. updatedAt is unchanged, so a real
 * edit elsewhere still wins. An installation that never saw the duplicate converges too: at equal updatedAt,
 * `null` is greater than any string or number in canonical JSON.
 */
export async function unlinkDuplicateWorkouts(database: Database): Promise<void> {
  await sql`
    update main.practices set workoutId = null, avgHr = null, maxHr = null, kcal = null
    where workoutId is not null and deletedAt is null and exists (
      select 1 from practices as earlier
      where earlier.workoutId = practices.workoutId
        and (earlier.createdAt, earlier.id) < (practices.createdAt, practices.id)
    )
  `.execute(database);
}
