import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

export const createApp = (services: Services): ComponentType => {
  // The black splash screen stays until the settings say whether night mode is on.
  void preventAutoHideAsync();

  return function App() {
    return (
      <ServicesContext.Provider value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext.Provider>
    );
  };
};
