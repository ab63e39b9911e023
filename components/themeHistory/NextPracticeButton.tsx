import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useAddThemeToPlan } from '@/hooks/themeHistory/useThemeHistory';
import type { NextPlan } from '@/services/themeHistory/nextPlan';

/** Adds the theme `text` to `plan`, or opens a new plan with it. Once the plan has the theme, it opens the plan. */
export function NextPracticeButton({ text, plan }: { text: string; plan: NextPlan | null }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const addTheme = useAddThemeToPlan();
  if (plan?.hasTheme) {
    return (
      <Button
        variant="secondary"
        icon="event-available"
        label={t('themeHistory.planned', { date: formatDay(plan.date) })}
        onPress={() => navigation.navigate('PracticeEditor', { practiceId: plan.id })}
        style={LAYOUT.fill}
      />
    );
  }
  return (
    <Button
      icon="add"
      label={t('themeHistory.addToNextPractice')}
      onPress={() =>
        plan ? addTheme(plan.id, text) : navigation.navigate('PracticeEditor', { themeText: text })
      }
      style={LAYOUT.fill}
    />
  );
}
