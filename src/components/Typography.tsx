import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-heading text-2xl',
  heading: 'font-heading text-lg',
  body: 'font-regular text-base',
  emphasis: 'font-label text-base',
  label: 'font-label text-sm',
  detail: 'font-regular text-sm',
  caption: 'font-label text-xs',
  tiny: 'font-label text-tiny',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  error: 'text-error',
};

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: keyof typeof COLOR_CLASSES;
}

/** All of the app's text. `className` is for layout; the variant sets the font and size. */
export const Typography = ({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: TypographyProps): ReactElement => (
  <Text
    className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    {...textProps}
  />
);
