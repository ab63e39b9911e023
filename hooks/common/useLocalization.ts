import { createContext, useState } from 'react';

import type { IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/formatters';
import type { Language } from '@/lib/schemas/settings';

import { useRequiredContext } from './useRequiredContext';

type Localization = {
  language: Language;
  today: IsoDate;
  is24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
  formatters: Formatters;
};

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}

export function useToday(): IsoDate {
  return useLocalization().today;
}

/** Returns today's date at mount, so that an open screen keeps its date past midnight. */
export function useInitialDate(): IsoDate {
  return useState(useToday())[0];
}

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}
