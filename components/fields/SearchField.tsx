import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';

import { FieldFrame } from './FieldFrame';
import { FreeTextInput } from './FreeTextInput';

type SearchFieldProps = {
  label: string;
  searchText: string;
  /** The default suits a search for names, whose text can become a new name. */
  autoCapitalize?: 'words' | 'none';
  onChangeText(searchText: string): void;
};

export function SearchField({ label, searchText, autoCapitalize = 'words', onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame isFocused={isFocused} style={[LAYOUT.row, styles.frame]}>
      <Icon name="search" color="accent" />
      <FreeTextInput
        text={searchText}
        containerStyle={LAYOUT.fill}
        variant="body"
        label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize={autoCapitalize}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {searchText !== '' && (
        <IconButton
          variant="plain"
          icon="cancel"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingVertical: 0, paddingRight: 0 },
  input: { minHeight: MIN_TOUCH_SIZE },
});
