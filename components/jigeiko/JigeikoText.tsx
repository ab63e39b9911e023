import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

type JigeikoTextProps = {
  advice: string;
  notes?: string;
  /** Limits `advice` and `notes` separately. By default both are shown in full. */
  maxLineCount?: number;
};

/** A partner's advice as a quotation, with the user's own notes below it. */
export function JigeikoText({ advice, notes = '', maxLineCount }: JigeikoTextProps) {
  const styles = useStyles(createStyles);
  return (
    <>
      {advice !== '' && (
        <View style={[styles.paragraph, styles.quotation]}>
          <AppText numberOfLines={maxLineCount}>{advice}</AppText>
        </View>
      )}
      {notes !== '' && (
        <AppText color="secondary" numberOfLines={maxLineCount} style={styles.paragraph}>
          {notes}
        </AppText>
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    paragraph: { marginTop: SPACING.xs },
    quotation: { paddingLeft: SPACING.sm, borderLeftWidth: 3, borderLeftColor: palette.fill.accent },
  });
