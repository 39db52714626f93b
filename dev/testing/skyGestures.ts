import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SkyView } from '@/components/sky/SkyView';

export const listSkyGestures = () =>
  screen.UNSAFE_getByType(SkyView).findByType(GestureDetector).props.gesture.toGestureArray();

export const getGestureCallbacks = (gestureName: 'Pan' | 'Pinch' | 'Tap') =>
  listSkyGestures().find(({ handlerName }) => handlerName === `${gestureName}GestureHandler`)
    .handlers;

export const tapSky = (point) => act(() => getGestureCallbacks('Tap').onStart(point));

export const dragSky = (from, to, velocity = { velocityX: 0, velocityY: 0 }) =>
  act(() => {
    const { onBegin, onUpdate, onEnd } = getGestureCallbacks('Pan');
    onBegin(from);
    onUpdate(to);
    onEnd(velocity, true);
  });
