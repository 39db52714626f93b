import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { closeSheet } from '@/actions/sheets';
import { pausePlayback } from '@/actions/time';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DateTimeField } from '@/helpers/timeSteps';
import { useServices } from '@/hooks/useServices';
import { useSkyTime } from '@/hooks/useSkyTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { DateTimeButtons } from './DateTimeButtons';
import { DateTimePicker } from './DateTimePicker';
import { NightControls } from './NightControls';
import { PlaybackControls } from './PlaybackControls';
import { StepControls } from './StepControls';

/** Fits a six-week month on a 640 pt screen. The controls themselves take less than half of it. */
const MAX_HEIGHT_FRACTION = 0.67;
/** Up to this text size, the date and the time fit beside the title. */
const MAX_HEADER_FONT_SCALE = 1;

export const TimeSheet = (): ReactElement => {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const { formatUtcOffset } = useTimeFormat();
  const fitsInHeader = useWindowDimensions().fontScale <= MAX_HEADER_FONT_SCALE;
  const utcMs = useSkyTime();
  const [pickerField, setPickerField] = useState<DateTimeField | null>(null);

  const openPicker = (field: DateTimeField): void => {
    pausePlayback(clock);
    setPickerField(field);
  };
  const dateTimeButtons = <DateTimeButtons utcMs={utcMs} onOpenPicker={openPicker} />;
  const headerButtons = fitsInHeader && <View className="max-w-[60%]">{dateTimeButtons}</View>;
  const doneButton = <Button label={t('picker.done')} onPress={() => setPickerField(null)} />;

  return (
    <Sheet
      title={t('title')}
      subtitle={formatUtcOffset(utcMs)}
      headerAction={pickerField ? doneButton : headerButtons}
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      onClosed={() => closeSheet('time')}
    >
      {pickerField ? (
        <DateTimePicker utcMs={utcMs} activeField={pickerField} onActivateField={setPickerField} />
      ) : (
        <View className="gap-3">
          {!fitsInHeader && dateTimeButtons}
          <StepControls />
          <NightControls utcMs={utcMs} />
          <PlaybackControls />
        </View>
      )}
    </Sheet>
  );
};
