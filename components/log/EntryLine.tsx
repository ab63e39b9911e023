import { StyleSheet, View } from 'react-native';

import { RatingMark } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { TYPOGRAPHY } from '@/components/theme/typography';
import { useFontScale } from '@/components/theme/useFontScale';

import type { LineDescription } from './describeLines';
import { HighlightedText } from './HighlightedText';

export function EntryLine({ line }: { line: LineDescription }) {
  const { segments } = line;
  const lineHeight = TYPOGRAPHY.body.lineHeight * useFontScale();
  switch (line.kind) {
    case 'theme':
      return (
        <View style={styles.theme}>
          <View style={[styles.mark, { minHeight: lineHeight }]}>
            <RatingMark rating={line.rating} />
          </View>
          <HighlightedText segments={segments} numberOfLines={line.maxLineCount} style={styles.themeText} />
        </View>
      );
    case 'hiddenThemeCount':
      return <HighlightedText segments={segments} variant="captionStrong" color="secondary" />;
    case 'notePreview':
      return <HighlightedText segments={segments} numberOfLines={1} color="secondary" />;
    case 'excerpt':
      return (
        <View>
          {line.label && <HighlightedText segments={line.label} variant="captionStrong" color="accent" />}
          <HighlightedText segments={segments} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  theme: { flexDirection: 'row', gap: SPACING.sm },
  // Centers the mark on the first line of the text.
  mark: { alignSelf: 'flex-start', justifyContent: 'center' },
  themeText: { ...LAYOUT.fill, alignSelf: 'center' },
});
