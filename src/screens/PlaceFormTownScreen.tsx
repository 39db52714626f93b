import type { ReactElement } from 'react';

import { fillPlaceForm } from '@/components/places/fillPlaceForm';
import { TownSearch } from '@/components/places/TownSearch';
import { createFormValues } from '@/helpers/placeForm';
import type { PlaceInput } from '@/helpers/placeRules';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { usePlaceForm } from '@/hooks/usePlaceForm';

/** Picking a town fills the place form, but keeps a name that the user has typed. */
export const PlaceFormTownScreen = (): ReactElement => {
  const form = usePlaceForm();
  const { closeScreen } = useCloseScreen();

  const pickTown = (town: PlaceInput): void => {
    const { name, townName } = form.getValues();
    const isNameTyped = name.trim() !== '' && name !== townName;
    fillPlaceForm(form, {
      ...createFormValues(town),
      name: isNameTyped ? name : town.name,
      townName: town.name,
    });
    closeScreen();
  };

  return <TownSearch onPick={pickTown} />;
};
