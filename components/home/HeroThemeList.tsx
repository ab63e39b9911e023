import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CarriedBadge } from '@/components/practices/CarriedBadge';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import type { PracticeTheme } from '@/lib/carryOver';

const MAX_VISIBLE_THEME_COUNT = 6;
// Long themes would otherwise push the hero's button several screens down.
const MAX_THEME_LINE_COUNT = 3;

export function HeroThemeList({ themes }: { themes: PracticeTheme[] }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hiddenCount = themes.length - MAX_VISIBLE_THEME_COUNT;
  return (
    <View style={styles.list}>
      {themes.slice(0, MAX_VISIBLE_THEME_COUNT).map((theme) => (
        <View key={theme.id} style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween, styles.row]}>
          <AppText
            variant="bodyStrong"
            color="hero"
            numberOfLines={MAX_THEME_LINE_COUNT}
            style={LAYOUT.shrink}
          >
            {theme.text}
          </AppText>
          <CarriedBadge theme={theme} />
        </View>
      ))}
      {themes.length === 0 && (
        <View style={[LAYOUT.row, styles.row]}>
          <Icon name="add" color="heroAccent" />
          <AppText color="heroSecondary" style={LAYOUT.fill}>
            {t('home.noThemes')}
          </AppText>
        </View>
      )}
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" color="heroSecondary">
          {t('home.moreThemes', { count: hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { gap: SPACING.sm },
    row: {
      minHeight: 40,
      alignContent: 'center',
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: palette.heroOverlay,
    },
  });
