import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { InitialTile } from '@/components/common/Tile';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useAdapters } from '@/hooks/common/useRuntime';
import { reportFailure } from '@/store/toastStore';

const STEP_KEYS = ['firstStep', 'secondStep', 'thirdStep'] as const;

/** The platform's steps for granting health access, and the buttons that open its settings. */
export function AccessHelp({ isPrimaryAction }: { isPrimaryAction?: boolean }) {
  const { t } = useTranslation();
  const { systemSettings, workoutSource } = useAdapters();
  const { openAppSettings, openHealthConnectSettings } = systemSettings;
  const firstButtonVariant = isPrimaryAction ? 'primary' : 'secondary';
  const reportOpenFailure = (error: unknown) => reportFailure(error, t('workout.settingsFailed'));

  return (
    <>
      <RowGroup>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} style={[LAYOUT.row, styles.step]}>
            <InitialTile text={String(index + 1)} />
            <AppText style={LAYOUT.fill}>{t(`workout.${workoutSource.provider}.${stepKey}`)}</AppText>
          </View>
        ))}
      </RowGroup>
      {openHealthConnectSettings && (
        <Button
          variant={firstButtonVariant}
          label={t('workout.openHealthConnect')}
          onPress={() => openHealthConnectSettings().catch(reportOpenFailure)}
        />
      )}
      <Button
        variant={openHealthConnectSettings ? 'neutral' : firstButtonVariant}
        label={t('workout.openSettings')}
        onPress={() => openAppSettings().catch(reportOpenFailure)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACING.md },
});
