import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { IconTile } from '@/components/common/Tile';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';

const ACTIONS = [
  { routeName: 'PracticeEditor', icon: 'add', labelKey: 'practice.newTitle', textKey: 'practice.newTitle' },
  { routeName: 'Suburi', icon: 'repeat', labelKey: 'suburi.quickTitle', textKey: 'suburi.quickTitle' },
  {
    routeName: 'WorkoutImport',
    icon: 'watch',
    labelKey: 'home.importWorkout',
    textKey: 'home.importWorkoutTile',
  },
] as const;

export function QuickActions() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Columns minColumnWidth={72}>
      {ACTIONS.map(({ routeName, icon, labelKey, textKey }, index) => (
        <Touchable
          key={routeName}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, {})}
          style={LAYOUT.grow}
        >
          <Card variant="bare" style={styles.card}>
            <IconTile icon={icon} isSolid={index === 0} />
            <AppText isCentered variant="captionStrong">
              {t(textKey)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
