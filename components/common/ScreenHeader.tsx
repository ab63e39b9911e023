import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type HeaderProps = { title: string; action?: ReactNode };

export function StackHeader({ title, action }: HeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.stackHeader}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <AppText isCentered isCompact role="heading" variant="heading" style={LAYOUT.fill}>
        {title}
      </AppText>
      <View style={styles.actionSlot}>{action}</View>
    </View>
  );
}

export function TabHeader({ title, action }: HeaderProps) {
  return (
    <View style={[LAYOUT.row, styles.tabHeader]}>
      <AppText isCompact role="heading" variant="display" style={LAYOUT.fill}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  stackHeader: { flexDirection: 'row', alignItems: 'center' },
  actionSlot: { width: MIN_TOUCH_SIZE },
  tabHeader: { minHeight: MIN_TOUCH_SIZE },
});
