import { useTranslation } from 'react-i18next';

import { useObserver } from './useObserver';

/** Returns the name of the active place, or a text for the fix or the fallback position. */
export const useObserverName = (): string => {
  const { t } = useTranslation('location');
  const { source, placeName } = useObserver();
  return placeName ?? t(source === 'fix' ? 'currentLocation' : 'noPlace');
};
