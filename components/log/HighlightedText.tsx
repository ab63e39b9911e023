import type { ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import type { TextSegment } from '@/lib/searchHighlight';

type HighlightedTextProps = ComponentProps<typeof AppText> & { segments: TextSegment[] };

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps) {
  const styles = useStyles(createStyles);
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    match: { color: palette.text.warning, backgroundColor: palette.tint.warning, fontWeight: '700' },
  });
