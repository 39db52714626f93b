import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { activateTown } from '@/actions/places';
import { closeSheet } from '@/actions/sheets';
import { TownSearch } from '@/components/places/TownSearch';
import type { PlaceInput } from '@/helpers/placeRules';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useServices } from '@/hooks/useServices';

/** Picking a town saves it and shows its sky. */
export const TownSearchScreen = (): ReactElement => {
  const { clock, storage } = useServices();
  const { closeScreen } = useCloseScreen();

  const pickTown = async (town: PlaceInput): Promise<void> => {
    // The keyboard would cover the toast that reports a failure.
    Keyboard.dismiss();
    if (await activateTown(storage, { ...town, id: randomUUID() }, clock.getNowMs())) {
      closeSheet('placePicker');
      closeScreen();
    }
  };

  return <TownSearch onPick={pickTown} />;
};
