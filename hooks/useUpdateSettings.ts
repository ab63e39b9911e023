import { updateSettings } from '@/services/settings/settings';

import { useServiceMutation } from './common/useServiceMutation';

export function useUpdateSettings() {
  return useServiceMutation(updateSettings);
}
