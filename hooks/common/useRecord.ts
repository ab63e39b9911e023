import { useState } from 'react';

import { findRecord } from '@/database/reads';
import type { TableName } from '@/lib/schemas/entities';

import { useAdapters } from './useRuntime';
import { useServiceQuery } from './useServiceQuery';

/** Returns `routeId`, or the id that a new record will have. */
export function useRecordId(routeId: string | undefined): string {
  const { generateId } = useAdapters();
  const [newId] = useState(generateId);
  return routeId ?? newId;
}

export function useRecord<Name extends TableName>(tableName: Name, id: string) {
  return useServiceQuery([tableName, id], (context) => findRecord(context, tableName, id));
}
