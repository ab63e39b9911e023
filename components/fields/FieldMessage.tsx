import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { countCodePoints } from '@/lib/text';
import type { Translation } from '@/locales/en';

// The character counter appears from this fraction of the limit.
const COUNTER_THRESHOLD = 0.8;

type FieldMessageProps = {
  /** The message of a field schema, which is a key of `validation` in locales/. */
  errorKey?: string;
  text?: string;
  maxLength?: number;
};

/** The error and the character counter below a field. */
export function FieldMessage({ errorKey, text = '', maxLength = Infinity }: FieldMessageProps) {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD;
  const errorText = errorKey && t(`validation.${errorKey as keyof Translation['validation']}`);
  useAnnouncement(errorText);
  if (!errorText && !hasCounter) return null;
  return (
    <View style={LAYOUT.row}>
      <AppText role="alert" variant="captionStrong" color="danger" style={LAYOUT.fill}>
        {errorText}
      </AppText>
      {hasCounter && (
        <AppText variant="caption" color={length > maxLength ? 'danger' : 'secondary'}>
          {`${length}/${maxLength}`}
        </AppText>
      )}
    </View>
  );
}
