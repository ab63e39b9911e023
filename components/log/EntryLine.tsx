import { StyleSheet, View } from 'react-native';

import { RatingMark } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';

import type { LineDescription } from './describeLines';
import { HighlightedText } from './HighlightedText';

export function EntryLine({ line }: { line: LineDescription }) {
  const { segments } = line;
  switch (line.kind) {
    case 'theme':
      return (
        <View style={styles.theme}>
          <RatingMark rating={line.rating} />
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
  themeText: { ...LAYOUT.fill, alignSelf: 'center' },
});
