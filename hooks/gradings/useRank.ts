import { useMemo } from 'react';

import { useEditor } from '@/hooks/common/useEditor';
import { useToday } from '@/hooks/common/useLocalization';
import { calculateEligibility, type Eligibility } from '@/lib/eligibility';
import { createRankFormSchema } from '@/lib/schemas/forms';
import { updateRank } from '@/services/gradings/updateRank';
import { useSettingsStore } from '@/store/settingsStore';

export function useRank() {
  return useSettingsStore((settings) => settings.rank);
}

export function useEligibility(): Eligibility {
  return calculateEligibility(useRank(), useToday());
}

export function useRankEditor() {
  const { currentDan, danDate } = useRank();
  const today = useToday();
  const schema = useMemo(() => createRankFormSchema(today), [today]);
  return useEditor({
    schema,
    storedValues: { currentDan, danDate },
    // The stored date belongs to the stored dan.
    getSuggestedValues: (values) => (values.currentDan === currentDan ? {} : { danDate: null }),
    writeRecord: (context, { changes }) => updateRank(context, changes),
  });
}
