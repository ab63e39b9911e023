import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useUnlinkWorkout } from '@/hooks/workouts/useWorkoutLink';

export function UnlinkButton({ practiceId }: { practiceId: string }) {
  const { t } = useTranslation();
  const confirmAndUnlink = useUnlinkWorkout();
  return (
    <Button
      variant="text"
      size="sm"
      label={t('workout.unlink')}
      onPress={() => confirmAndUnlink(practiceId)}
    />
  );
}
