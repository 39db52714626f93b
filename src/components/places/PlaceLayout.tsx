import { valibotResolver } from '@hookform/resolvers/valibot';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EMPTY_PLACE_FORM, PlaceFormSchema } from '@/helpers/placeForm';
import { useStackOptions } from '@/hooks/useStackOptions';

/** Holds the state of the place form, which the town search and the time zone picker also fill. */
export const PlaceLayout = (): ReactElement => {
  const form = useForm({
    defaultValues: EMPTY_PLACE_FORM,
    resolver: valibotResolver(PlaceFormSchema),
  });
  return (
    <FormProvider {...form}>
      <Stack screenOptions={useStackOptions()} />
    </FormProvider>
  );
};
