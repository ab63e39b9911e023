import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';

const LONG_PRESS_STEP = 10;
const REPEAT_INTERVAL_MS = 500;

type StepButtonProps = { direction: -1 | 1; label: string; disabled: boolean; onStep(delta: number): void };

/** Steps by 1 on a tap. A long press steps by 10 and repeats until release. */
export function StepButton({ direction, label, disabled, onStep }: StepButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const stepByTen = () => onStep(direction * LONG_PRESS_STEP);
  const repeatStep = useEffectEvent(stepByTen);
  // A button that becomes disabled while held may receive no onPressOut.
  if (isHeld && disabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      isRepeatable
      icon={direction > 0 ? 'add' : 'remove'}
      variant={direction > 0 ? 'primary' : 'neutral'}
      label={label}
      disabled={disabled}
      onPress={() => onStep(direction)}
      onLongPress={() => {
        stepByTen();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
