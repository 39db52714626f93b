import { parseCoordinatePair } from '@/helpers/coordinateParser';
import { createCoordinateValues, type PlaceFormValues } from '@/helpers/placeForm';
import type { PlaceForm } from '@/hooks/usePlaceForm';

/** Sets `values` as if the user had typed them. */
export const fillPlaceForm = (
  form: Pick<PlaceForm, 'setValue'>,
  values: Partial<PlaceFormValues>,
): void => {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof PlaceFormValues, value, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }
};

/** Fills both coordinate fields if `text` is a pair. */
export const splitPastedPair = (form: PlaceForm, text: string): void => {
  const coordinates = parseCoordinatePair(text);
  if (coordinates) fillPlaceForm(form, createCoordinateValues(coordinates));
};

/** Splits a pair only if the other field is empty, so that a typing error overwrites nothing. */
export const splitTypedPair = (form: PlaceForm): void => {
  const { latitude, longitude } = form.getValues();
  if (latitude === '' || longitude === '') splitPastedPair(form, latitude + longitude);
};
