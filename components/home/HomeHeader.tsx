import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Logo } from '@/components/common/Logo';
import { Tile } from '@/components/common/Tile';
import { LAYOUT } from '@/components/theme/layout';
import { ICON_SIZE, MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { useLocalization } from '@/hooks/common/useLocalization';

export function HomeHeader() {
  const { t } = useTranslation();
  const { today, formatters } = useLocalization();
  return (
    <View style={[LAYOUT.row, styles.header]}>
      <Tile>
        <Logo size={ICON_SIZE.md} color={usePalette().text.accent} />
      </Tile>
      <AppText isCompact role="heading" variant="title" color="accent" style={LAYOUT.fill}>
        {t('common.appName')}
      </AppText>
      <AppText isCompact color="secondary">
        {formatters.formatDay(today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.sm },
});
