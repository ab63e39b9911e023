import { useState } from 'react';

import { LOG_RECORD_TYPES } from '@/services/log/logFilter';

export const FILTER_OPTIONS = ['all', ...LOG_RECORD_TYPES] as const;

type FilterControls = {
  filterOption: (typeof FILTER_OPTIONS)[number];
  searchText: string;
  isAdviceOnly: boolean;
};

const INITIAL_CONTROLS: FilterControls = { filterOption: 'all', searchText: '', isAdviceOnly: false };

/** The values of the Log's controls, and the filter that they make. */
export function useLogFilter() {
  const [controls, setControls] = useState(INITIAL_CONTROLS);
  const recordType = controls.filterOption === 'all' ? undefined : controls.filterOption;
  const searchText = controls.searchText.trim();
  const canFilterAdvice = searchText !== '' && (recordType === undefined || recordType === 'practice');

  /** Clearing the search also clears `isAdviceOnly`, so that the next search covers everything. */
  function updateControls(changes: Partial<FilterControls>) {
    setControls((current) => ({
      ...current,
      ...changes,
      ...(changes.searchText === '' && { isAdviceOnly: false }),
    }));
  }

  return {
    filter: { recordType, searchText, isAdviceOnly: canFilterAdvice && controls.isAdviceOnly },
    controls,
    canFilterAdvice,
    updateControls,
    clearFilter: () => setControls(INITIAL_CONTROLS),
  };
}
