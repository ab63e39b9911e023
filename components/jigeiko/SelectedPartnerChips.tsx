import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';
import { usePersons } from '@/hooks/registry/usePersons';

type SelectedPartnerChipsProps = { personIds: string[]; onRemove(personId: string): void };

/** One scrolling row, so that the list keeps its height above the keyboard. It scrolls to each added chip. */
export function SelectedPartnerChips({ personIds, onRemove }: SelectedPartnerChipsProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);
  const persons = usePersons().data ?? [];
  const selectedPersons = personIds.flatMap((personId) => persons.find(({ id }) => id === personId) ?? []);

  function scrollToAddedChip(contentWidth: number) {
    if (contentWidth > contentWidthRef.current) scrollViewRef.current?.scrollToEnd();
    contentWidthRef.current = contentWidth;
  }

  return (
    <ScrollView
      horizontal
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToAddedChip}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {selectedPersons.map(({ id, name }) => (
        <Chip
          key={id}
          text={name}
          label={t('jigeiko.removeSelected', { name })}
          trailingIcon="remove-circle-outline"
          onPress={() => onRemove(id)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER },
  chip: { maxWidth: 240 },
});
