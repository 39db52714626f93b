import { useEffect } from 'react';

import { startLocationUpdates } from '@/actions/location';

import { useServices } from './useServices';

/** Keeps the fix current while `isEnabled`. Each enabling checks the permission again. */
export const useLocationUpdates = (isEnabled: boolean): void => {
  const { location } = useServices();
  useEffect(() => (isEnabled ? startLocationUpdates(location) : undefined), [isEnabled, location]);
};
