import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/backup/DataSection';
import { RowGroup } from '@/components/common/Card';
import { Footnote } from '@/components/common/Footnote';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/ScreenHeader';
import { CurrentRankCard } from '@/components/gradings/CurrentRankCard';
import { OptionRow } from '@/components/settings/OptionRow';
import { useSetting } from '@/hooks/settings/useSetting';
import { useSuburiTypes } from '@/hooks/suburi/useSuburi';
import { APP_VERSION } from '@/lib/appVersion';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '@/lib/schemas/settings';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [appearance, setAppearance] = useSetting('appearance');
  const [workoutTypes] = useSetting('workoutTypes');
  const { data: suburiTypes } = useSuburiTypes();

  function formatWorkoutTypes(): string {
    const [firstType, ...otherTypes] = workoutTypes;
    if (!firstType) return t('common.none');
    if (otherTypes.length === 0) return t(`workout.types.${firstType}`);
    return t('workout.selectedTypes', { count: workoutTypes.length });
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <CurrentRankCard />
      <RowGroup>
        <OptionRow
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS}
          getOptionLabel={(option) => t(`settings.languages.${option}`)}
          value={language}
          onChange={setLanguage}
        />
        <OptionRow
          icon="dark-mode"
          label={t('settings.appearance')}
          options={APPEARANCE_SETTINGS}
          getOptionLabel={(option) => t(`settings.appearances.${option}`)}
          value={appearance}
          onChange={setAppearance}
        />
        <ListRow
          icon="watch"
          title={t('workout.typesTitle')}
          value={formatWorkoutTypes()}
          onPress={() => navigation.navigate('WorkoutTypes')}
        />
        <ListRow
          icon="repeat"
          title={t('suburi.typesTitle')}
          value={suburiTypes?.length.toString()}
          onPress={() => navigation.navigate('SuburiTypes')}
        />
      </RowGroup>
      <DataSection />
      <Footnote text={t('settings.version', { version: APP_VERSION })} />
    </Screen>
  );
}
