import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useScrollProps } from '@/hooks/useScrollProps';

import { Button } from './Button';
import { ModalPortal } from './ModalPortal';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. The system's alert cannot be drawn in red. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  return (
    <ModalPortal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={{ alignSelf: 'center', maxHeight: '90%', maxWidth: 400 }}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerClassName="gap-3 px-5 pb-5"
          {...scrollProps}
        >
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography color="muted">{message}</Typography>
          <View className="flex-row flex-wrap justify-end gap-2 pt-2">
            <Button variant="secondary" label={t('cancel')} onPress={onCancel} />
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          </View>
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
};
