import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeSheet } from '@/actions/sheets';
import { Sheet } from '@/components/Sheet';

export const TimeSheet = (): ReactElement => {
  const { t } = useTranslation('time');
  return <Sheet title={t('title')} onClosed={() => closeSheet('time')} />;
};
