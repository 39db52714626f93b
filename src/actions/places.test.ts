import fc from 'fast-check';

import placesFixture from '@/storage/fixtures/places-1.0.json';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';
import { useToastStore } from '@/stores/toast.store';

import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { activatePlace, activateTown, deletePlace, loadPlaces, savePlace } from './places';
import { dismissToast } from './toast';

const [MADRID, CAPE_TOWN] = placesFixture;
const NOW = '2027-01-15T22:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const LUXOR = {
  id: 'luxor',
  name: 'Luxor',
  latitudeDeg: 25.69,
  longitudeDeg: 32.64,
  elevationM: 76,
  timeZone: 'Africa/Cairo',
};

const launchWith = async (places = placesFixture, failures = {}) => {
  usePlacesStore.setState(usePlacesStore.getInitialState());
  const storage = createMemoryStorage({ places: JSON.stringify(places) });
  Object.assign(storage.failures, failures);
  await loadPlaces(storage);
  return storage;
};

const readStoredPlaces = (storage) => JSON.parse(storage.entries.get('places'));
const readStoredNames = (storage) => readStoredPlaces(storage).map(({ name }) => name);
const getActiveName = () => selectActivePlace(usePlacesStore.getState())?.name;
const pressUndo = () => useToastStore.getState().toast.action.onPress();

beforeEach(dismissToast);

describe('savePlace', () => {
  it('adds an inactive place with its timestamps', async () => {
    const storage = await launchWith([]);
    await savePlace(storage, LUXOR, NOW_MS);
    expect(readStoredPlaces(storage)).toEqual([
      { ...LUXOR, isActive: false, createdAt: NOW, updatedAt: NOW },
    ]);
  });

  it('keeps an edited place active, with its creation time', async () => {
    const storage = await launchWith();
    const draft = { ...LUXOR, id: MADRID.id, name: 'MADRID' };
    await savePlace(storage, draft, NOW_MS);
    expect(readStoredPlaces(storage)).toEqual([{ ...MADRID, ...draft, updatedAt: NOW }, CAPE_TOWN]);
  });

  it.each(['madrid', 'ＭＡＤＲＩＤ'])('refuses %s beside Madrid', async (name) => {
    expect(await savePlace(await launchWith(), { ...LUXOR, name }, NOW_MS)).toBe('duplicateName');
  });

  it('adds one place when Save is pressed twice', async () => {
    const storage = await launchWith([]);
    await Promise.all([savePlace(storage, LUXOR, NOW_MS), savePlace(storage, LUXOR, NOW_MS)]);
    expect(readStoredNames(storage)).toEqual(['Luxor']);
  });

  it.each([
    [999, null],
    [1000, 'limitReached'],
  ])('beside %d places resolves %s', async (length, expectedFailure) => {
    const places = Array.from({ length }, (_, index) => ({
      ...CAPE_TOWN,
      id: `${index}`,
      name: `${index}`,
    }));
    expect(await savePlace(await launchWith(places), LUXOR, NOW_MS)).toBe(expectedFailure);
  });

  it('does not list a place that could not be written', async () => {
    const storage = await launchWith(placesFixture, { write: true });
    expect(await savePlace(storage, LUXOR, NOW_MS)).toBe('storageFailed');
    expect(usePlacesStore.getState().places).toEqual(placesFixture);
  });

  it('overwrites nothing while the stored places cannot be read', async () => {
    const storage = await launchWith(placesFixture, { read: true });
    expect(await savePlace(storage, LUXOR, NOW_MS)).toBe('storageFailed');
    expect(readStoredPlaces(storage)).toEqual(placesFixture);
  });

  it('reads again and merges after a failed read', async () => {
    const storage = await launchWith(placesFixture, { read: true });
    storage.failures.read = false;
    await savePlace(storage, LUXOR, NOW_MS);
    expect(readStoredNames(storage)).toEqual(['Madrid', 'Cape Town', 'Luxor']);
  });
});

describe('activatePlace', () => {
  it('stores one active place', async () => {
    const storage = await launchWith();
    await activatePlace(storage, CAPE_TOWN.id);
    expect(readStoredPlaces(storage).map(({ isActive }) => isActive)).toEqual([false, true]);
  });

  it('applies the choice even if it cannot be stored', async () => {
    await activatePlace(await launchWith(placesFixture, { write: true }), CAPE_TOWN.id);
    expect(getActiveName()).toBe('Cape Town');
  });
});

describe('activateTown', () => {
  it('reuses the place that is saved at the same coordinates', async () => {
    await activateTown(await launchWith(), { ...CAPE_TOWN, id: 'new', name: 'Kaapstad' }, NOW_MS);
    expect(getActiveName()).toBe('Cape Town');
  });

  it('numbers a town that has the name of another place', async () => {
    await activateTown(await launchWith(), { ...LUXOR, name: 'Madrid' }, NOW_MS);
    expect(getActiveName()).toBe('Madrid 2');
  });

  it('shortens a name to 40 characters', async () => {
    await activateTown(await launchWith(), { ...LUXOR, name: 'x'.repeat(57) }, NOW_MS);
    expect(getActiveName()).toHaveLength(40);
  });
});

describe('deletePlace', () => {
  it('leaves no place active when the active one is deleted', async () => {
    const storage = await launchWith();
    await deletePlace(storage, MADRID);
    expect(readStoredPlaces(storage)).toEqual([CAPE_TOWN]);
  });

  it('restores the whole record on Undo', async () => {
    const storage = await launchWith();
    await deletePlace(storage, MADRID);
    await pressUndo();
    expect(readStoredPlaces(storage)).toEqual([CAPE_TOWN, MADRID]);
  });

  it('restores both places on Undo after two deletions in a row', async () => {
    const storage = await launchWith();
    await deletePlace(storage, MADRID);
    await deletePlace(storage, CAPE_TOWN);
    await pressUndo();
    expect(readStoredPlaces(storage)).toEqual(placesFixture);
  });

  it('offers no Undo for a deletion that failed', async () => {
    await deletePlace(await launchWith(placesFixture, { write: true }), MADRID);
    expect(useToastStore.getState().toast).toEqual({
      message: expect.stringContaining('Could not save'),
    });
  });
});

it('loses no saved place under any sequence of storage failures and restarts', async () => {
  const steps = fc.array(
    fc.record({ read: fc.boolean(), write: fc.boolean(), restarts: fc.boolean() }),
  );
  await fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      const storage = await launchWith();
      const expectedNames = ['Madrid', 'Cape Town'];
      for (const [index, { restarts, ...failures }] of stepList.entries()) {
        Object.assign(storage.failures, failures);
        if (restarts) {
          usePlacesStore.setState(usePlacesStore.getInitialState());
          await loadPlaces(storage);
        }
        const name = `Site ${index}`;
        const failure = await savePlace(storage, { ...LUXOR, id: name, name }, NOW_MS);
        if (!failure) expectedNames.push(name);
      }
      expect(readStoredNames(storage)).toEqual(expectedNames);
    }),
    { seed: 3232, numRuns: 100 },
  );
});
