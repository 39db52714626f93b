import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Axis } from '@/helpers/coordinateParser';
import { usePlaceForm } from '@/hooks/usePlaceForm';

import { splitPastedPair, splitTypedPair } from './fillPlaceForm';
import { PlaceField, type PlaceFieldProps } from './PlaceField';

interface CoordinateFieldProps extends Pick<PlaceFieldProps, 'nextName'> {
  axis: Axis;
}

/** Also accepts both coordinates at once, and moves each to its own field. */
export const CoordinateField = ({ axis, nextName }: CoordinateFieldProps): ReactElement => {
  const { t } = useTranslation('places');
  const form = usePlaceForm();
  const previousText = useWatch({ control: form.control, name: axis });

  const splitIfPasted = (text: string): void => {
    // A pair that is typed key by key stays whole until the field loses focus.
    const isKeystroke = Math.abs(text.length - previousText.length) === 1;
    if (!isKeystroke) splitPastedPair(form, text);
  };

  return (
    <PlaceField
      name={axis}
      nextName={nextName}
      hint={t(`form.${axis}Hint`)}
      onChangeText={splitIfPasted}
      onBlur={() => splitTypedPair(form)}
    />
  );
};
