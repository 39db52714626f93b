import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { activatePlace, type SaveFailure, savePlace } from '@/actions/places';
import { closeSheet } from '@/actions/sheets';
import { Button } from '@/components/Button';
import { ErrorMessage } from '@/components/ErrorMessage';
import { CoordinateField } from '@/components/places/CoordinateField';
import { DiscardGuard } from '@/components/places/DiscardGuard';
import { splitTypedPair } from '@/components/places/fillPlaceForm';
import { PlaceField } from '@/components/places/PlaceField';
import { PositionShortcuts } from '@/components/places/PositionShortcuts';
import { TimeZoneField } from '@/components/places/TimeZoneField';
import { Screen } from '@/components/Screen';
import { createFormValues } from '@/helpers/placeForm';
import type { PlaceInput } from '@/helpers/placeRules';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useObserver } from '@/hooks/useObserver';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useServices } from '@/hooks/useServices';
import { usePlacesStore } from '@/stores/places.store';
import { useSheetStore } from '@/stores/sheet.store';

/** Keeps the hint or the error of the focused field above the keyboard too. */
const KEYBOARD_MARGIN_PT = 56;

/** Edits the place that the `id` parameter names, or adds a place. */
export const PlaceFormScreen = (): ReactElement => {
  const { t } = useTranslation('places');
  const { clock, storage } = useServices();
  const scrollProps = useScrollProps();
  const params = useLocalSearchParams<{ id?: string }>();
  const [id] = useState(() => params.id ?? randomUUID());
  const form = usePlaceForm();
  const { control, reset } = form;
  const { isDirty } = useFormState({ control });
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const { isClosing, closeScreen } = useCloseScreen();
  const isPickerOpen = useSheetStore(({ openSheetName }) => openSheetName === 'placePicker');
  const needsActivePlace = useObserver().source === 'fallback' || isPickerOpen;

  useEffect(() => {
    const savedPlace = usePlacesStore.getState().places.find((place) => place.id === id);
    if (savedPlace) reset(createFormValues(savedPlace));
  }, [id, reset]);

  const saveInput = async (input: PlaceInput): Promise<void> => {
    const saveFailure = await savePlace(storage, { ...input, id }, clock.getNowMs());
    if (saveFailure === 'duplicateName') {
      form.setError('name', { message: saveFailure }, { shouldFocus: true });
    } else if (saveFailure) {
      setFailure(saveFailure);
    } else {
      if (needsActivePlace && !params.id) void activatePlace(storage, id);
      closeSheet('placePicker');
      closeScreen();
    }
  };

  const submitForm = (): void => {
    setFailure(null);
    splitTypedPair(form);
    void form.handleSubmit(saveInput)();
  };

  return (
    <Screen
      title={t(params.id ? 'editPlace' : 'addPlace')}
      hasBackButton
      headerAction={<Button label={t('form.save')} className="px-5" onPress={submitForm} />}
    >
      {failure && (
        <View className="px-4 py-2">
          <ErrorMessage message={t(`errors.${failure}`)} />
        </View>
      )}
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_MARGIN_PT} {...scrollProps}>
        <View className="gap-4 px-4 pb-8 pt-2">
          <PositionShortcuts />
          <PlaceField name="name" nextName="latitude" />
          <CoordinateField axis="latitude" nextName="longitude" />
          <CoordinateField axis="longitude" nextName="elevation" />
          <PlaceField name="elevation" hint={t('form.elevationHint')} />
          <TimeZoneField />
        </View>
      </KeyboardAwareScrollView>
      <DiscardGuard isEnabled={isDirty && !isClosing} />
    </Screen>
  );
};
