import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openSheet } from '@/actions/sheets';
import { Notice } from '@/components/Notice';
import { useObserver } from '@/hooks/useObserver';
import { useLocationStore } from '@/stores/location.store';

/** Prompts for a place while the sky is that of 0°, 0° and no fix is expected soon. */
export const LocationNotice = (): ReactElement | null => {
  const { t } = useTranslation('location');
  const { source } = useObserver();
  const isFixExpected = useLocationStore(
    ({ access, hasFixFailed }) => access === null || (access === 'granted' && !hasFixFailed),
  );
  if (source !== 'fallback' || isFixExpected) return null;
  return (
    <Notice
      icon="map-marker-question-outline"
      message={t('notice.message')}
      actions={[{ label: t('notice.addPlace'), onPress: () => openSheet('placePicker') }]}
    />
  );
};
