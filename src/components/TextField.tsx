import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_ENTRY_LENGTH } from '@/helpers/numericText';
import { usePalette } from '@/theme/usePalette';

import { ErrorMessage } from './ErrorMessage';
import { Typography } from './Typography';

const HEIGHT_PT = 48;
const ACTION_WIDTH_PT = 44;

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'error'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** An icon button at the end of the input. */
  action?: ReactNode;
}

/** Paper's input under a plain label, which wraps at large text sizes as a floating one cannot. */
export const TextField = ({
  label,
  hint,
  errorMessage,
  action,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const palette = usePalette();
  return (
    <View className="gap-1.5">
      <Typography aria-hidden variant="label" color="muted" className="px-1">
        {label}
      </Typography>
      <View className="justify-center">
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          error={errorMessage !== undefined}
          // A huge paste is cut natively, to a length that validation is certain to refuse.
          maxLength={MAX_ENTRY_LENGTH + 1}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance="dark"
          // In landscape, Android would cover the screen with a bright editor of its own.
          disableFullscreenUI
          selectionHandleColor={palette.accent}
          style={{ height: HEIGHT_PT, backgroundColor: palette.input }}
          contentStyle={action ? { paddingRight: ACTION_WIDTH_PT } : undefined}
          outlineStyle={{ borderRadius: 8 }}
          {...inputProps}
        />
        {action && <View className="absolute right-0.5">{action}</View>}
      </View>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Typography aria-hidden variant="detail" color="muted" className="px-1">
          {hint}
        </Typography>
      )}
    </View>
  );
};
