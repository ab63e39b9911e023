import { View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { AppText } from './AppText';

type FooterSummaryProps = { label: string; value: string; isEmphasized?: boolean };

/** A running total beside the button of an action bar. */
export function FooterSummary({ label, value, isEmphasized }: FooterSummaryProps) {
  useAnnouncement(`${label} ${value}`);
  return (
    <View accessible style={LAYOUT.grow}>
      <AppText isCompact variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText
        isCompact
        variant={isEmphasized ? 'title' : 'heading'}
        color={isEmphasized ? 'accent' : 'primary'}
      >
        {value}
      </AppText>
    </View>
  );
}
