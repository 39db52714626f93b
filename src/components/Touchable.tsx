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
  className?: string;
}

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
    />
  );
};
