import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioButton } from 'react-native-paper';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A few choices side by side. They wrap when the text is large. */
export const RadioGroup = <Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label}>
    <Typography color="muted">{label}</Typography>
    <View className="-ml-2 flex-row flex-wrap">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          className="max-w-full grow flex-row items-center"
          onPress={() => onChange(option)}
        >
          {/* The whole row is the control: Paper's own target is smaller than 44 pt. */}
          <View aria-hidden className="pointer-events-none">
            <RadioButton.Android
              value={option}
              status={option === value ? 'checked' : 'unchecked'}
            />
          </View>
          <Typography variant="label" className="shrink">
            {getOptionLabel(option)}
          </Typography>
        </Touchable>
      ))}
    </View>
  </View>
);
