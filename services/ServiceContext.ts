import type { SettingsStorage } from '@/adapters/storage/SettingsStorage';
import type { WriteContext } from '@/database/writes';
import { toIsoDate, type IsoDate } from '@/lib/dates';
import { createRecordDateField } from '@/lib/schemas/formFields';

export type ServiceContext = WriteContext & { settingsStorage: SettingsStorage };

export function getToday(context: Pick<ServiceContext, 'getCurrentTime'>): IsoDate {
  return toIsoDate(context.getCurrentTime());
}

/** Throws when `date` is more than one day after today. */
export function assertDateNotAfterTomorrow(context: ServiceContext, date: IsoDate): void {
  createRecordDateField(getToday(context)).parse(date);
}
