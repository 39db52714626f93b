import { i18n } from '@/locales/i18n';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { SETTINGS_DOCUMENT } from '@/storage/settingsDocument';
import { loadDocument, writeDocument } from '@/storage/storedDocument';
import { enqueueTask } from '@/storage/taskQueue';
import { useSettingsStore } from '@/stores/settings.store';
import type { SkyObjectKey } from '@/types/catalog';
import {
  DEFAULT_SETTINGS,
  type ExtraLayerName,
  type LayerName,
  type Settings,
} from '@/types/settings';

import { showToast } from './toast';

/** Sets absolute values, never inverts one, so that it can be replayed over the stored settings. */
type SettingsChange = (settings: Settings) => Partial<Settings>;

/** The changes made while the stored settings could not be read, or null once they are read. */
let unmergedChanges: SettingsChange[] | null = null;

const mergeStoredSettings = async (storage: KeyValueStorage): Promise<void> => {
  const changes = unmergedChanges;
  if (!changes) return;
  await loadDocument(storage, SETTINGS_DOCUMENT, (storedSettings) =>
    useSettingsStore.setState(
      changes.reduce((merged, change) => ({ ...merged, ...change(merged) }), storedSettings),
    ),
  );
  unmergedChanges = null;
};

/** Applies `change` at once, then stores it. The next write includes a change that failed. */
const commitChange = (storage: KeyValueStorage, change: SettingsChange): Promise<void> => {
  useSettingsStore.setState(change);
  unmergedChanges?.push(change);
  return enqueueTask(storage, async () => {
    await mergeStoredSettings(storage);
    await writeDocument(storage, SETTINGS_DOCUMENT, useSettingsStore.getState());
  }).catch(() => showToast({ message: i18n.t('settings:saveFailed') }));
};

/** Never rejects: after a failed read the defaults apply, and the next change reads again. */
export const loadSettings = (storage: KeyValueStorage): Promise<void> => {
  unmergedChanges = [];
  return enqueueTask(storage, () => mergeStoredSettings(storage)).catch(() => undefined);
};

/** Applies `changes` without storing them, while a slider or a pinch is in progress. */
export const previewSettings = (changes: Partial<Settings>): void =>
  useSettingsStore.setState(changes);

export const updateSettings = (
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> => commitChange(storage, () => changes);

export const toggleLayer = (storage: KeyValueStorage, name: LayerName): Promise<void> => {
  const isOn = !useSettingsStore.getState().layers[name];
  return commitChange(storage, ({ layers }) => ({ layers: { ...layers, [name]: isOn } }));
};

export const toggleExtraLayer = (storage: KeyValueStorage, name: ExtraLayerName): Promise<void> => {
  const isOn = !useSettingsStore.getState().extraLayers[name];
  return commitChange(storage, ({ extraLayers }) => ({
    extraLayers: { ...extraLayers, [name]: isOn },
  }));
};

export const toggleNightMode = (storage: KeyValueStorage): Promise<void> =>
  updateSettings(storage, { nightMode: !useSettingsStore.getState().nightMode });

export const toggleFavorite = (storage: KeyValueStorage, key: SkyObjectKey): Promise<void> => {
  const isFavorite = !useSettingsStore.getState().favorites.includes(key);
  return commitChange(storage, ({ favorites }) => {
    const otherKeys = favorites.filter((favoriteKey) => favoriteKey !== key);
    return { favorites: isFavorite ? [...otherKeys, key] : otherKeys };
  });
};

/** Restores every default, but keeps the favorites. */
export const resetSettings = (storage: KeyValueStorage): Promise<void> =>
  commitChange(storage, ({ favorites }) => ({ ...DEFAULT_SETTINGS, favorites }));
