import { act, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { BackHandler } from 'react-native';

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

const UNDER_CAPELLA = { latitudeDeg: 46.02, longitudeDeg: -5.45 };

const getReadout = () => screen.getByLabelText('View direction');

const dragSkyRight = async (distancePt) => {
  dragSky({ x: 200, y: 400 }, { x: 200 + distancePt, y: 400 });
  await advanceTime(800);
};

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

  it('keep the overhead chart when an object on it is tapped', async () => {
    await renderApp({ altitudeDeg: -90, ...UNDER_CAPELLA });
    await advanceTime(2500);
    tapSky({ x: 200, y: 400 });
    await advanceTime(0);
    await pressControl('Close');
    await advanceTime(1000);
    expect(screen.getByLabelText('Marked object')).toHaveTextContent(/Capella/);
    expect(getReadout()).toHaveTextContent(/Az90\.0°/);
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

describe('star labels', () => {
  const VEGA_AT_NOON = { startUtc: '2027-01-15T12:24Z', altitudeDeg: 76.39, azimuthDeg: 268.88 };

  const renderBrightStars = (scenario) =>
    renderApp({
      ...scenario,
      storage: createMemoryStorage({ settings: '{"magLimit":3,"fovDeg":20}' }),
    });

  /** Taps beyond the 24 pt picking radius of the centered star, where only its label selects it. */
  const tapCenteredLabel = async () => {
    await advanceTime(800);
    tapSky({ x: 235, y: 400 });
    await advanceTime(0);
  };

  it('include Sirius at night', async () => {
    await renderBrightStars(SIRIUS_DIRECTION);
    await tapCenteredLabel();
    expect(screen.getByRole('heading', { name: 'Sirius' })).toBeOnTheScreen();
  });

  it('are hidden at noon until the atmosphere is off', async () => {
    await renderBrightStars(VEGA_AT_NOON);
    await tapCenteredLabel();
    expect(screen.queryByRole('heading', { name: 'Vega' })).toBeNull();

    await pressControl('Atmosphere', 'switch');
    await tapCenteredLabel();
    expect(screen.getByRole('heading', { name: 'Vega' })).toBeOnTheScreen();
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
