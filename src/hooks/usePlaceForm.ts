import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { PlaceFormValues } from '@/helpers/placeForm';
import type { PlaceInput } from '@/helpers/placeRules';

export type PlaceForm = UseFormReturn<PlaceFormValues, unknown, PlaceInput>;

/** The form that `PlaceLayout` holds. */
export const usePlaceForm = (): PlaceForm => useFormContext();
