import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SelectableRow } from '@/components/common/SelectableRow';
import { useSetting } from '@/hooks/settings/useSetting';
import { toggleItem } from '@/lib/collections';
import { WORKOUT_TYPES, type WorkoutType } from '@/lib/schemas/settings';

const WORKOUT_TYPE_ICONS: Record<WorkoutType, IconName> = {
  fencing: 'sports-kabaddi',
  martialArts: 'sports-martial-arts',
  other: 'more-horiz',
  hiit: 'bolt',
  strength: 'fitness-center',
  running: 'directions-run',
  walking: 'directions-walk',
  stretching: 'self-improvement',
};

export function WorkoutTypesScreen() {
  const { t } = useTranslation();
  const [workoutTypes, setWorkoutTypes] = useSetting('workoutTypes');
  return (
    <Screen header={<StackHeader title={t('workout.typesTitle')} />}>
      <AppText color="secondary">{t('workout.typesHint')}</AppText>
      <RowGroup>
        {WORKOUT_TYPES.map((type) => (
          <SelectableRow
            key={type}
            role="checkbox"
            icon={WORKOUT_TYPE_ICONS[type]}
            title={t(`workout.types.${type}`)}
            isSelected={workoutTypes.includes(type)}
            onPress={() => setWorkoutTypes(toggleItem(workoutTypes, type))}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
