import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MathUtils } from 'three';

import { Typography } from './Typography';

const THUMB_SIZE_PT = 24;
/** Below the 20 pt at which a sheet takes a drag, so that a horizontal drag goes to the slider. */
const ACTIVATION_OFFSET_PT = 5;
const SCROLL_OFFSET_PT = 12;
/** A screen reader crosses a slider with many steps in this many swipes. */
const MAX_SWIPE_COUNT = 50;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** `value` as it is shown and read aloud. */
  valueText: string;
  /** Called with each new value. */
  onChange: (value: number) => void;
  /** Called with the last value of a drag, a tap or a screen reader's adjustment. */
  onRelease?: (value: number) => void;
}

/** Drawn from views, because the system's slider cannot be made purely red. */
export const Slider = ({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onChange,
  onRelease,
}: SliderProps): ReactElement => {
  const [widthPt, setWidthPt] = useState(0);
  const stepCount = Math.max(1, Math.round((max - min) / step));
  const stepIndex = MathUtils.clamp(Math.round((value - min) / step), 0, stepCount);

  // The rounding removes the binary error of a fractional step, as in 3 + 3 × 0.1.
  const getValueAtIndex = (index: number): number =>
    MathUtils.clamp(Number((min + index * step).toFixed(6)), min, max);

  const moveThumb = (xPt: number): number => {
    const fraction = (xPt - THUMB_SIZE_PT / 2) / (widthPt - THUMB_SIZE_PT);
    const nextValue = getValueAtIndex(Math.round(fraction * stepCount));
    if (nextValue !== value) onChange(nextValue);
    return nextValue;
  };

  const releaseThumb = (xPt: number): void => {
    const nextValue = moveThumb(xPt);
    onRelease?.(nextValue);
  };

  const adjustValue = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepsPerSwipe = Math.ceil(stepCount / MAX_SWIPE_COUNT);
    const nextValue = getValueAtIndex(stepIndex + direction * stepsPerSwipe);
    onChange(nextValue);
    onRelease?.(nextValue);
  };

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_OFFSET_PT, ACTIVATION_OFFSET_PT])
      .failOffsetY([-SCROLL_OFFSET_PT, SCROLL_OFFSET_PT])
      .onUpdate(({ x }) => moveThumb(x))
      .onEnd(({ x }) => releaseThumb(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_OFFSET_PT)
      .onEnd(({ x }) => releaseThumb(x)),
  );

  return (
    <View
      accessible
      // iOS derives its adjustable trait from this prop, and not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      // The native range holds only integers.
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography color="muted">{label}</Typography>
        <Typography variant="emphasis">{valueText}</Typography>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="h-11 flex-row items-center">
          <View className="h-1.5 rounded-l-full bg-accent" style={{ flexGrow: stepIndex }} />
          <View
            className="rounded-full bg-foreground"
            style={{ width: THUMB_SIZE_PT, height: THUMB_SIZE_PT }}
          />
          <View className="h-0.5 bg-outline" style={{ flexGrow: stepCount - stepIndex }} />
        </View>
      </GestureDetector>
    </View>
  );
};
