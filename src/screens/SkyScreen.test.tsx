import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { BackHandler, FlatList } from 'react-native';

import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { pressControl } from '../../dev/testing/formActions';
import {
  advanceTime,
  createGlContext,
  createTestServices,
  layOutSky,
  mountApp,
  renderApp,
} from '../../dev/testing/renderApp';
import {
  dragSky,
  getGestureCallbacks,
  listSkyGestures,
  tapSky,
} from '../../dev/testing/skyGestures';

const SIRIUS_DIRECTION = { altitudeDeg: 29.9, azimuthDeg: 157.6 };

const getReadout = () => screen.getByLabelText('View direction');

const dragSkyRight = async (distancePt) => {
  dragSky({ x: 200, y: 400 }, { x: 200 + distancePt, y: 400 });
  await advanceTime(800);
};

const pickSearchResult = async (name) => {
  await pressControl('Search');
  fireEvent.changeText(screen.getByLabelText('Name or designation'), name);
  fireEvent.press(screen.getByText(name));
  await advanceTime(1400);
};

const createNightStorage = () => createMemoryStorage({ settings: '{"nightMode":true}' });

describe('loading', () => {
  it.each([
    ['Loading catalog', 'readText'],
    ['Loading textures', 'loadTexture'],
  ])('says "%s" while %s is pending', async (stageText, methodName) => {
    const services = await createTestServices();
    services.assets[methodName] = () => new Promise(() => {});
    await mountApp(services);
    expect(screen.getByRole('progressbar', { name: stageText })).toBeOnTheScreen();
  });

  it('says "Preparing sky" until the first frame is presented', async () => {
    await mountApp(await createTestServices());
    await layOutSky(400, 800);
    await advanceTime(500);
    expect(screen.getByText('Preparing sky')).toBeOnTheScreen();

    await createGlContext();
    await advanceTime(50);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('asks for no location before the first frame', async () => {
    const services = await createTestServices();
    await mountApp(services);
    await advanceTime(500);
    expect(services.location.requestCounts).toMatchObject({ access: 0, position: 0 });
  });

  it.each(['stars', 'milkyWay'])(
    'recovers with Retry after asset %s fails',
    async (failingAsset) => {
      await mountApp(await createTestServices({ failingAsset }));
      expect(screen.getByText('Could not load sky data')).toBeOnTheScreen();
      await pressControl('Retry');
      expect(screen.getByText('Preparing sky')).toBeOnTheScreen();
    },
  );
});

describe('gestures', () => {
  it('run on the JavaScript thread', async () => {
    await renderApp();
    expect(listSkyGestures().map(({ config }) => config.runOnJS)).toEqual([true, true, true]);
  });

  it('open the sheet of a tapped star', async () => {
    await renderApp(SIRIUS_DIRECTION);
    tapSky({ x: 205, y: 404 });
    await advanceTime(50);
    expect(screen.getByRole('heading', { name: 'Sirius' })).toBeOnTheScreen();
  });

  it('pan by half the field of view for a drag from the center to the edge', async () => {
    await renderApp({ altitudeDeg: 0, azimuthDeg: 180 });
    await dragSkyRight(200);
    expect(getReadout()).toHaveTextContent(/150\.0°|149\.9°/);
  });

  it('pause tracking without storing a mode', async () => {
    const { storage } = await renderApp();
    await dragSkyRight(100);
    expect(screen.getByRole('button', { name: 'Compass mode: paused' })).toBeOnTheScreen();
    expect(storage.entries.has('settings')).toBe(false);
  });

  it('keep tracking through a short drag', async () => {
    await renderApp();
    await dragSkyRight(20);
    expect(screen.getByRole('button', { name: /following the phone/ })).toBeOnTheScreen();
  });

  it('store the field of view when a pinch ends', async () => {
    const { storage } = await renderApp();
    const { onChange, onEnd } = getGestureCallbacks('Pinch');
    await act(async () => onChange({ scaleChange: 10 }));
    expect(storage.entries.has('settings')).toBe(false);
    await act(async () => onEnd());
    expect(JSON.parse(storage.entries.get('settings')).fovDeg).toBe(20);
  });
});

describe('compass button', () => {
  it('resumes paused tracking', async () => {
    await renderApp({ azimuthDeg: 90 });
    await dragSkyRight(200);
    await pressControl('Compass mode: paused');
    await advanceTime(1000);
    expect(getReadout()).toHaveTextContent(/90\.0° E/);
  });

  it('stores manual mode', async () => {
    const { storage } = await renderApp();
    await pressControl(/following the phone/);
    expect(JSON.parse(storage.entries.get('settings')).viewMode).toBe('manual');
  });
});

describe('toggle bar', () => {
  it('has nine switches, of which six are on by default', async () => {
    await renderApp();
    expect(screen.getAllByRole('switch')).toHaveLength(9);
    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(6);
  });

  it('keeps the grid on after a restart', async () => {
    const { storage } = await renderApp();
    await pressControl('Grid', 'switch');
    await renderApp({ storage });
    expect(screen.getByRole('switch', { name: 'Grid' })).toBeChecked();
  });

  it('hides both system bars when night mode is switched on', async () => {
    await renderApp();
    await pressControl('Night mode', 'switch');
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
    expect(screen.UNSAFE_getByType(NavigationBar).props.hidden).toBe(true);
  });
});

describe('search', () => {
  it('lists 88 constellations', async () => {
    await renderApp();
    await pressControl('Search');
    await pressControl(/Constellations/);
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(88);
  });

  it('slews to the picked object', async () => {
    await renderApp();
    await pickSearchResult('Jupiter');
    expect(getReadout()).toHaveTextContent(/27\.0°\s+94\.3°/);
  });

  it('says when an object below the horizon rises', async () => {
    await renderApp();
    await pickSearchResult('Vega');
    expect(screen.getByText(/^Below horizon · Rises 03:1\d \(16 Jan\)/)).toBeOnTheScreen();
  });

  it('works without the system keyboard in night mode', async () => {
    await renderApp({ storage: createNightStorage() });
    await pressControl('Search');
    const keyGrid = within(screen.getByLabelText('Keyboard'));
    for (const key of ['v', 'e', 'x', 'Delete', 'g', 'a'])
      fireEvent.press(keyGrid.getByLabelText(key));
    expect(screen.getByDisplayValue('vega')).toHaveProp('showSoftInputOnFocus', false);
    expect(screen.getByText('Vega')).toBeOnTheScreen();
  });

  it('refuses a megabyte of text', async () => {
    await renderApp();
    await pressControl('Search');
    fireEvent.changeText(screen.getByLabelText('Name or designation'), 'a'.repeat(1e6));
    expect(screen.getByText(/A search can have at most \d+ characters/)).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  it("takes the screen reader's focus", async () => {
    const { screenReader } = await renderApp();
    await pressControl('Search');
    await advanceTime(500);
    expect(screenReader.moveFocus).toHaveBeenCalledTimes(1);
  });

  it('closes on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await pressControl('Search');
    // Android calls the newest listener first.
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => expect(handleBackPress()).toBe(true));
    await advanceTime(500);
    expect(screen.queryByLabelText('Name or designation')).toBeNull();
  });
});
