import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeSheet } from '@/actions/sheets';
import { Sheet } from '@/components/Sheet';

export const PlacePickerSheet = (): ReactElement => {
  const { t } = useTranslation('location');
  return <Sheet title={t('picker.title')} onClosed={() => closeSheet('placePicker')} />;
};
