import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '@/components/theme/metrics';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a required label, and pressed and disabled feedback. */
export function Touchable({ label, role = 'button', disabled, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...pressableProps}
    />
  );
}
