import { sql } from 'kysely';

import type { Database } from '@/database/Database';

/**
 * Leaves each workoutId on the earliest-created live practice that holds it. updatedAt is unchanged, so a real
 * edit elsewhere still wins. An installation that never saw the duplicate converges too: at equal updatedAt,
 * `null` is greater than any string in canonical JSON.
 */
export async function unlinkDuplicateWorkouts(database: Database): Promise<void> {
  // The practice that keeps the link may come from an iCloud file, which omits the metrics.
  await sql`
    update main.practices set (avgHr, maxHr, kcal) = (duplicate.avgHr, duplicate.maxHr, duplicate.kcal)
    from temp.practices as duplicate
    where practices.workoutId is not null and practices.deletedAt is null
      and coalesce(practices.avgHr, practices.maxHr, practices.kcal) is null
      and duplicate.workoutId = practices.workoutId
      and coalesce(duplicate.avgHr, duplicate.maxHr, duplicate.kcal) is not null
  `.execute(database);
  await sql`
    update main.practices set workoutId = null, avgHr = null, maxHr = null, kcal = null
    where workoutId is not null and deletedAt is null and exists (
      select 1 from practices as earlier
      where earlier.workoutId = practices.workoutId
        and (earlier.createdAt, earlier.id) < (practices.createdAt, practices.id)
    )
  `.execute(database);
}
