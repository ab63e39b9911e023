import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Footnote } from '@/components/common/Footnote';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/ScreenHeader';
import { CurrentRankCard } from '@/components/grading/RankCard';
import { DataSection } from '@/components/settings/DataSection';
import { OptionRow } from '@/components/settings/OptionRow';
import { useSuburiTypes } from '@/hooks/useSuburi';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { APP_VERSION } from '@/lib/appVersion';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '@/lib/schemas/settings';
import { useSettingsStore } from '@/store/settingsStore';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const { data: suburiTypes } = useSuburiTypes();

  function formatWorkoutTypes(): string {
    const [firstType, ...otherTypes] = settings.workoutTypes;
    if (!firstType) return t('common.none');
    if (otherTypes.length === 0) return t(`workout.types.${firstType}`);
    return t('workout.selectedTypes', { count: settings.workoutTypes.length });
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
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <OptionRow
          icon="dark-mode"
          label={t('settings.appearance')}
          options={APPEARANCE_SETTINGS}
          getOptionLabel={(option) => t(`settings.appearances.${option}`)}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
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
