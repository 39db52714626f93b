import { act, fireEvent, screen } from '@testing-library/react-native';

import savedPlaces from '@/storage/fixtures/places-1.0.json';

import { fillFields, pressControl } from '../../dev/testing/formActions';
import { advanceTime } from '../../dev/testing/renderApp';
import { renderWithoutSky } from '../../dev/testing/renderWithoutSky';

const LUXOR_FIELDS = { Name: 'Luxor', Latitude: '25.69', Longitude: '32.64' };

const openForm = async (options) => {
  const services = await renderWithoutSky('/places', options);
  await pressControl('Add place');
  return services;
};

const getFieldTexts = () =>
  Object.keys(LUXOR_FIELDS).map((label) => screen.getByLabelText(label).props.value);

const pickTown = async ({ assets }, query, title) => {
  await act(() => assets.readText('towns'));
  await fillFields({ 'Town or city': query });
  await pressControl(title);
};

describe('saving', () => {
  it('blocks latitude 95, then saves the corrected place, which can be made active', async () => {
    await openForm();
    await fillFields({ ...LUXOR_FIELDS, Latitude: '95' });
    await pressControl('Save');
    expect(
      screen.getByRole('alert', { name: 'Latitude must be between −90 and 90' }),
    ).toBeVisible();

    await fillFields({ Latitude: '25.69' });
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: /Luxor/ })).not.toBeChecked();
    await pressControl(/Luxor/, 'radio');
    expect(screen.getByRole('radio', { name: /Luxor/ })).toBeChecked();
  });

  it('refuses a name that differs from a saved one only in case and spaces', async () => {
    await openForm({ places: savedPlaces });
    await fillFields({ ...LUXOR_FIELDS, Name: ' cape\u00a0town ' });
    await pressControl('Save');
    expect(screen.getByText('You already have a place with this name')).toBeVisible();
  });

  it('reports a failed write, and keeps the typed text', async () => {
    const { storage } = await openForm();
    storage.failures.write = true;
    await fillFields(LUXOR_FIELDS);
    await pressControl('Save');
    expect(screen.getByRole('alert', { name: /Could not save/ })).toBeVisible();
    expect(getFieldTexts()).toEqual(Object.values(LUXOR_FIELDS));
  });

  it('stores the time zone that is picked for an edited place', async () => {
    const { storage } = await renderWithoutSky('/places', { places: savedPlaces });
    await pressControl('Edit Madrid');
    await pressControl('Time zone: Europe/Madrid');
    await pressControl(/Africa\/Abidjan/, 'radio');
    await pressControl('Save');
    expect(JSON.parse(storage.entries.get('places'))[0]).toEqual({
      ...savedPlaces[0],
      timeZone: 'Africa/Abidjan',
      updatedAt: expect.stringMatching(/^2027-01-15T22:0/),
    });
  });
});

describe('a pair of coordinates', () => {
  const typeLatitude = async (text) => {
    for (let length = 1; length <= text.length; length += 1) {
      await fillFields({ Latitude: text.slice(0, length) });
    }
    fireEvent(screen.getByLabelText('Latitude'), 'blur');
    await advanceTime(0);
  };

  it('fills both fields when it is pasted', async () => {
    await openForm();
    await fillFields({ Longitude: '1', Latitude: `47°36'36"N 122°19'48"W` });
    expect(getFieldTexts()).toEqual(['', '47.61', '-122.33']);
  });

  it('fills both fields on blur when it is typed', async () => {
    await openForm();
    await typeLatitude('4, -37');
    expect(getFieldTexts()).toEqual(['', '4', '-37']);
  });

  it('does not overwrite a longitude when it is typed', async () => {
    await openForm();
    await fillFields({ Longitude: '1' });
    await typeLatitude('4.2,5');
    expect(getFieldTexts()).toEqual(['', '4.2,5', '1']);
  });
});

describe('Use current position', () => {
  it('explains before it asks for access, and then fills the coordinates', async () => {
    const { location } = await openForm({ locationStatus: 'undetermined' });
    await pressControl('Use current position');
    expect(location.requestCounts.access).toBe(0);
    await pressControl('Allow location');
    expect(getFieldTexts()).toEqual(['', '40.42', '-3.7']);
  });

  it('says so when no fix arrives', async () => {
    await openForm({ locationStatus: 'failing' });
    await pressControl('Use current position');
    expect(screen.getByRole('alert', { name: /Could not find your position/ })).toBeVisible();
  });
});

describe('Find a town', () => {
  it('keeps a name that the user has typed', async () => {
    const services = await openForm();
    await fillFields({ Name: 'Eclipse trip' });
    await pressControl('Find a town');
    await pickTown(services, 'luxor', /Luxor/);
    expect(getFieldTexts()).toEqual(['Eclipse trip', '25.699', '32.642']);
  });

  it('recovers on Retry after the towns failed to load', async () => {
    const services = await openForm({ failingAsset: 'towns' });
    await pressControl('Find a town');
    await pressControl('Retry');
    await pickTown(services, 'luxor', /Luxor/);
    expect(getFieldTexts()).toEqual(['Luxor', '25.699', '32.642']);
  });
});

describe('going back', () => {
  it('asks nothing if the place is unchanged', async () => {
    await renderWithoutSky('/places', { places: savedPlaces });
    await pressControl('Edit Madrid');
    await pressControl('Back');
    expect(screen.getByText('Saved places')).toBeVisible();
  });

  it('keeps the typed text on Cancel', async () => {
    await openForm();
    await fillFields({ Name: 'Dark site' });
    await pressControl('Back');
    await pressControl('Cancel');
    expect(getFieldTexts()).toEqual(['Dark site', '', '']);
  });

  it('saves nothing on Discard', async () => {
    await openForm();
    await fillFields(LUXOR_FIELDS);
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByText('No saved places yet.')).toBeVisible();
  });
});

it('lists a deleted place again after Undo', async () => {
  await renderWithoutSky('/places', { places: savedPlaces });
  await pressControl('Delete Madrid');
  expect(screen.queryByRole('radio', { name: /Madrid/ })).toBeNull();
  await pressControl('Undo');
  expect(screen.getByRole('radio', { name: /Madrid/ })).toBeChecked();
});
