import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { FieldEditor } from '@/hooks/common/useEditor';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { getMaxRecordDate } from '@/lib/dates';

import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';
import { useDateTimePicker, type PickerRequest } from './useDateTimePicker';

type DateTimeFieldProps<Name extends string> = Pick<PickerRequest, 'mode' | 'label'> & {
  editor: FieldEditor<NoInfer<Name>, string | null>;
  name: Name;
  isOptional?: boolean;
};

/** A time, or a date up to tomorrow, that is bound to a field of an editor's form. */
export function DateTimeField<Name extends string>({
  editor,
  name,
  mode,
  label,
  isOptional,
}: DateTimeFieldProps<Name>) {
  const { t } = useTranslation();
  const { formatDate, formatTime, joinList } = useFormatters();
  const errorKey = editor.getErrorKey(name);
  const value: string | null = editor.values[name];
  const { openPicker, pickerSheet } = useDateTimePicker({
    mode,
    label,
    value,
    maxDate: getMaxRecordDate(useToday()),
    onChange: (nextValue) => editor.setField(name, nextValue),
    onClear: isOptional ? () => editor.setField(name, null) : undefined,
  });
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const valueText = value === null ? t('common.notSet') : formatValue(value);

  return (
    <View style={LAYOUT.tightStack}>
      <Touchable label={joinList([label, valueText])} onPress={openPicker}>
        <FieldFrame hasError={errorKey !== undefined} style={styles.frame}>
          <View style={LAYOUT.fill}>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
            <AppText
              variant={value === null ? 'body' : 'label'}
              color={value === null ? 'secondary' : 'primary'}
            >
              {valueText}
            </AppText>
          </View>
          <Icon name="expand-more" />
        </FieldFrame>
      </Touchable>
      <FieldMessage errorKey={errorKey} />
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
