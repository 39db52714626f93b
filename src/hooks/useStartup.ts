import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadPlaces } from '@/actions/places';
import { loadSettings } from '@/actions/settings';
import { loadSkyData } from '@/actions/skyData';
import { FONT_ASSETS } from '@/theme/fonts';

import { useServices } from './useServices';

/** Starts all loading. Returns true once a screen can be drawn in the user's theme. */
export const useStartup = (): boolean => {
  const { assets, storage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStorageRead, setIsStorageRead] = useState(false);

  useEffect(() => {
    void Promise.all([loadSettings(storage), loadPlaces(storage)]).then(() => {
      setIsStorageRead(true);
      hideSplashScreen();
      return loadSkyData(assets);
    });
  }, [assets, storage]);

  if (isStorageRead && fontError) throw fontError;
  return isStorageRead && areFontsLoaded;
};
