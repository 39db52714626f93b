import type { ReactElement } from 'react';

import { closeSheet } from '@/actions/sheets';
import { Sheet } from '@/components/Sheet';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import type { SkyObject } from '@/types/catalog';

export const ObjectSheet = ({ object }: { object: SkyObject }): ReactElement => {
  const getTypeLabel = useObjectTypeLabel();
  return (
    <Sheet
      title={object.name ?? object.id}
      subtitle={getTypeLabel(object)}
      onClosed={() => closeSheet('object')}
    />
  );
};
