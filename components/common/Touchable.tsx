import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '@/components/theme/metrics';

import { ignoreDoubleTap } from './ignoreDoubleTap';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The accessibility label. */
  label: string;
  /** Set on a control that is meant to be tapped rapidly, such as a counter. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a required label, pressed and disabled feedback, and one action per double tap. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={ignoreDoubleTap(onPress, { isRepeatable })}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...pressableProps}
    />
  );
}
