import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import type { DateTimeFields } from '@/helpers/timeSteps';

import { OptionButton } from './OptionButton';

/** A panel edits one field of the date and time picker. */
export interface PanelProps {
  fields: DateTimeFields;
  /** Sets the field, and keeps the panel open for a finer choice. */
  onChange: (value: number) => void;
  /** Sets the field, and opens the next one. */
  onConfirm: (value: number) => void;
}

interface OptionGridProps extends Pick<
  ComponentProps<typeof Grid>,
  'columnCount' | 'hasFixedColumns'
> {
  label: string;
  values: number[];
  selectedValue: number;
  /** Empty cells before the first option. */
  leadingCellCount?: number;
  formatValue?: (value: number) => string;
  textVariant?: ComponentProps<typeof OptionButton>['textVariant'];
  onSelect: (value: number) => void;
}

/** Returns the values from `first` up to and including `last`. */
export const listRange = (first: number, last: number, step = 1): number[] =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

export const OptionGrid = ({
  label,
  values,
  selectedValue,
  leadingCellCount = 0,
  formatValue = String,
  textVariant,
  onSelect,
  ...gridProps
}: OptionGridProps): ReactElement => (
  <Grid role="radiogroup" aria-label={label} hasGaps={false} {...gridProps}>
    {listRange(1, leadingCellCount).map((cellNumber) => (
      <View key={cellNumber} />
    ))}
    {values.map((value) => (
      <OptionButton
        key={value}
        label={formatValue(value)}
        textVariant={textVariant}
        isSelected={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    ))}
  </Grid>
);
