import { View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = { title: string; previousLabel: string; nextLabel: string; onStep(offset: -1 | 1): void };

/** Steps through days or months. */
export function Stepper({ title, previousLabel, nextLabel, onStep }: StepperProps) {
  useAnnouncement(title);
  return (
    <View style={LAYOUT.row}>
      <IconButton
        isRepeatable
        variant="plain"
        icon="chevron-left"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <AppText isCentered variant="label" style={LAYOUT.fill}>
        {title}
      </AppText>
      <IconButton
        isRepeatable
        variant="plain"
        icon="chevron-right"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
