import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getObjectType } from '@/helpers/objectType';
import type { SkyObject } from '@/types/catalog';

/** Returns a function from an object to its translated type, such as "Planet". */
export const useObjectTypeLabel = (): ((object: SkyObject) => string) => {
  const { t } = useTranslation('object');
  return useCallback((object) => t(`types.${getObjectType(object)}`), [t]);
};
