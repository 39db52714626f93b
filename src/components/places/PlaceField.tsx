import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { MAX_ENTRY_LENGTH } from '@/helpers/numericText';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import type placesStrings from '@/locales/en/places.json';

type FieldName = 'name' | 'latitude' | 'longitude' | 'elevation';

export interface PlaceFieldProps extends Pick<TextFieldProps, 'hint' | 'onChangeText'> {
  name: FieldName;
  /** The field that the return key moves to. Without it, the key closes the keyboard. */
  nextName?: FieldName;
  onBlur?: () => void;
}

// No number pad has both a minus sign and hemisphere letters. Android, which lacks this keyboard
// type, shows its text keyboard.
const NUMBER_KEYBOARD_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
} as const;

/** A text field of the place form. `onChangeText` and `onBlur` run after the form is updated. */
export const PlaceField = ({
  name,
  nextName,
  hint,
  onChangeText,
  onBlur,
}: PlaceFieldProps): ReactElement => {
  const { t } = useTranslation('places');
  const { control, setFocus, trigger } = usePlaceForm();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const errorKey = fieldState.error?.message as keyof typeof placesStrings.errors | undefined;

  const changeText = (text: string): void => {
    onChange(text);
    if (errorKey || text.length > MAX_ENTRY_LENGTH) void trigger(name);
    onChangeText?.(text);
  };

  return (
    <TextField
      ref={ref}
      label={t(`form.${name}`)}
      hint={hint}
      errorMessage={errorKey && t(`errors.${errorKey}`)}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...(name === 'name' ? { autoCapitalize: 'words' } : NUMBER_KEYBOARD_PROPS)}
    />
  );
};
