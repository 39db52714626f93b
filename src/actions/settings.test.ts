import settingsFixture from '@/storage/fixtures/settings-1.0.json';
import { useSettingsStore } from '@/stores/settings.store';
import { useToastStore } from '@/stores/toast.store';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { createMemoryStorage } from '../../dev/createMemoryStorage';
import {
  loadSettings,
  previewSettings,
  resetSettings,
  toggleExtraLayer,
  toggleFavorite,
  toggleLayer,
  toggleNightMode,
  updateSettings,
} from './settings';
import { dismissToast } from './toast';

const STORED_TEXT = JSON.stringify(settingsFixture);

const launchWith = async (entries = {}, failures = {}) => {
  const storage = createMemoryStorage(entries);
  Object.assign(storage.failures, failures);
  await loadSettings(storage);
  return storage;
};

const readStoredSettings = (storage) => JSON.parse(storage.entries.get('settings'));

beforeEach(dismissToast);

it('applies a toggle before its write completes', async () => {
  void toggleLayer(await launchWith(), 'grid');
  expect(useSettingsStore.getState().layers.grid).toBe(true);
});

it('stores each kind of change', async () => {
  const storage = await launchWith();
  await toggleLayer(storage, 'grid');
  await toggleExtraLayer(storage, 'ecliptic');
  await toggleNightMode(storage);
  await toggleFavorite(storage, 'body:mars');
  expect(readStoredSettings(storage)).toMatchObject({
    layers: { grid: true },
    extraLayers: { ecliptic: true },
    nightMode: true,
    favorites: ['body:mars'],
  });
});

it('removes a favorite that is toggled again', async () => {
  const storage = await launchWith({ settings: STORED_TEXT });
  await toggleFavorite(storage, 'body:jupiter');
  expect(readStoredSettings(storage).favorites).toEqual(['star:32349', 'constellation:Ori']);
});

it('does not keep a preview over a restart', async () => {
  const storage = await launchWith();
  previewSettings({ fovDeg: 30 });
  await loadSettings(storage);
  expect(useSettingsStore.getState().fovDeg).toBe(60);
});

it('stores the last change even if an earlier write is slower', async () => {
  const storage = await launchWith();
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    void updateSettings(storage, { magLimit: 5 });
    await new Promise(setImmediate);
    await setItem(key, text);
  });
  await updateSettings(storage, { magLimit: 4 });
  await loadSettings(storage);
  expect(useSettingsStore.getState().magLimit).toBe(5);
});

it('resets everything but the favorites and the places', async () => {
  const storage = await launchWith({ settings: STORED_TEXT, places: '[]' });
  await resetSettings(storage);
  expect(Object.fromEntries(storage.entries)).toEqual({
    settings: JSON.stringify({ ...DEFAULT_SETTINGS, favorites: settingsFixture.favorites }),
    places: '[]',
  });
});

describe('after a failed read', () => {
  let storage;

  beforeEach(async () => {
    useSettingsStore.setState(DEFAULT_SETTINGS);
    storage = await launchWith({ settings: STORED_TEXT }, { read: true });
  });

  it('shows no error', () => {
    expect(useToastStore.getState().toast).toBeNull();
  });

  it('overwrites nothing while reads keep failing', async () => {
    await updateSettings(storage, { magLimit: 5 });
    expect(storage.entries.get('settings')).toBe(STORED_TEXT);
  });

  it('merges every change of this launch into the stored settings once a read succeeds', async () => {
    await updateSettings(storage, { magLimit: 5 });
    storage.failures.read = false;
    await toggleFavorite(storage, 'body:mars');
    expect(readStoredSettings(storage)).toEqual({
      ...settingsFixture,
      magLimit: 5,
      favorites: [...settingsFixture.favorites, 'body:mars'],
    });
  });

  it('keeps the value that a toggle showed, instead of inverting the stored one', async () => {
    storage.failures.read = false;
    await toggleLayer(storage, 'grid');
    expect(useSettingsStore.getState().layers.grid).toBe(true);
  });
});

describe('when writes fail', () => {
  it('reports the failure', async () => {
    await toggleNightMode(await launchWith({}, { write: true }));
    expect(useToastStore.getState().toast.message).toMatch('Could not save your settings');
  });

  it('stores the change with the next write', async () => {
    const storage = await launchWith({}, { write: true });
    await toggleNightMode(storage);
    storage.failures.write = false;
    await toggleLayer(storage, 'grid');
    expect(readStoredSettings(storage).nightMode).toBe(true);
  });

  it('repeats a failed backup before it replaces a corrupt text', async () => {
    const storage = await launchWith({ settings: '{"nightMode":tr' }, { write: true });
    storage.failures.write = false;
    await toggleLayer(storage, 'grid');
    expect(storage.entries.get('settings.backup.1')).toBe('{"nightMode":tr');
  });
});
