import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Modalize } from 'react-native-modalize';
import { Dialog } from 'react-native-paper';
import { MathUtils } from 'three';

import { SkyView } from '@/components/sky/SkyView';
import { Slider } from '@/components/Slider';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';

import { LOCATION_STATUSES } from '../createFakeLocation';
import { advanceTime, setAppState } from './renderApp';
import { dragSky, getGestureCallbacks, tapSky } from './skyGestures';

const TYPED_TEXTS = [
  '',
  ' ',
  'm',
  'vega',
  'oslo',
  '(',
  '0',
  '12',
  '45,5',
  '90',
  '-90',
  '180',
  '1e9',
  '-33.92, 18.42',
  '🔭',
];

const FIXES = [
  { latitudeDeg: 90, longitudeDeg: 0, elevationM: 0 },
  { latitudeDeg: -77.85, longitudeDeg: 180, elevationM: -900 },
  { latitudeDeg: 27.72, longitudeDeg: 85.32, elevationM: 11_000 },
];

const getRandom = () => MathUtils.seededRandom();
const pickRandom = (values) => values[Math.floor(getRandom() * values.length)];
const pickPoint = () => ({ x: getRandom() * 400, y: getRandom() * 800 });

const SKY_ACTIONS = [
  () => tapSky(pickPoint()),
  () => dragSky(pickPoint(), pickPoint(), { velocityX: 900, velocityY: 4000 * getRandom() - 2000 }),
  () =>
    act(() => {
      const { onChange, onEnd } = getGestureCallbacks('Pinch');
      onChange({ scaleChange: 0.2 + 3 * getRandom() });
      onEnd();
    }),
];

const ACTIONS_BY_CONTROL = new Map([
  [Touchable, (control) => act(() => void control.props.onPress())],
  [TextField, (control) => fireEvent.changeText(control, pickRandom(TYPED_TEXTS))],
  [
    Slider,
    (control) =>
      fireEvent(control.children[0], 'accessibilityAction', {
        nativeEvent: { actionName: pickRandom(['increment', 'decrement']) },
      }),
  ],
  [SkyView, () => pickRandom(SKY_ACTIONS)()],
]);

/** Operates one of the controls that a user can reach: those of the open dialog, if there is one. */
export const performRandomAction = () => {
  const dialogs = screen.root.findAll(({ type }) => type === Modalize || type === Dialog, {
    deep: false,
  });
  const controls = (dialogs.at(-1) ?? screen.root)
    .findAll(({ type, props }) => ACTIONS_BY_CONTROL.has(type) && !props.disabled, { deep: false })
    .map((control) => ({ control, order: getRandom() }))
    .sort((first, second) => first.order - second.order);
  const { control } = controls.find((entry) => !isHiddenFromAccessibility(entry.control));
  ACTIONS_BY_CONTROL.get(control.type)(control);
};

/** Breaks or repairs one of the services. */
export const injectRandomFault = ({ assets, location, phone, storage }) =>
  pickRandom([
    () => Object.assign(storage.failures, { read: getRandom() < 0.4, write: getRandom() < 0.4 }),
    () => location.setStatus(pickRandom(LOCATION_STATUSES)),
    () => act(async () => location.deliverFix(pickRandom(FIXES))),
    () => phone.setFaults({ silent: getRandom() < 0.3, fieldScale: pickRandom([1, 1, 3, 0, NaN]) }),
    () => jest.spyOn(assets, 'readText').mockRejectedValueOnce(new Error('Injected asset failure')),
    async () => {
      await setAppState('background');
      await advanceTime(getRandom() * 3_600_000);
      await setAppState('active');
    },
    () => advanceTime(4000),
  ])();
