import { cssInterop } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type AccessibilityProps, Platform, Pressable } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

cssInterop(GesturePressable, { className: 'style' });

export const IsInsideSheetContext = createContext(false);

const DIMMED_STYLE = { opacity: 0.5 };

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  children: ReactNode;
  disabled?: boolean;
  /** Inside a sheet, Android draws no one-sided border: put it on a view around the control. */
  className?: string;
}

/** Gesture-handler's Pressable passes its props straight to a native view, which ignores `aria-*`. */
const convertAriaProps = (props: AccessibilityProps): AccessibilityProps => ({
  accessibilityLabel: props['aria-label'],
  accessibilityState: {
    checked: props['aria-checked'],
    expanded: props['aria-expanded'],
    selected: props['aria-selected'],
  },
});

/** The base of every control: at least 44 pt square, and dimmed while pressed, with no ripple. */
export const Touchable = ({
  className = '',
  role = 'button',
  disabled = false,
  ...pressableProps
}: TouchableProps): ReactElement => {
  const [isPressed, setIsPressed] = useState(false);
  // On Android, React Native's Pressable can miss presses inside Modalize.
  const needsGestureHandler = useContext(IsInsideSheetContext) && Platform.OS === 'android';
  const PressableComponent = needsGestureHandler ? GesturePressable : Pressable;

  return (
    <PressableComponent
      role={role}
      disabled={disabled}
      aria-disabled={disabled}
      className={`min-h-11 min-w-11 ${className}`}
      style={isPressed || disabled ? DIMMED_STYLE : undefined}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
      {...(needsGestureHandler && convertAriaProps(pressableProps))}
    />
  );
};
