import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Text } from 'react-native';

import { createComponentHost } from '../../dev/testing/createComponentHost';
import { ModalBackground } from './ModalPortal';
import { Sheet } from './Sheet';
import { Switch } from './Switch';

// The library's mock is React Native's Pressable, which translates `aria-*` props by itself.
jest.mock('react-native-gesture-handler/lib/commonjs/components/Pressable', () =>
  jest.requireActual('react-native-gesture-handler/lib/commonjs/components/Pressable'),
);

const Page = ({ isSheetOpen }) => (
  <ModalBackground>
    <Text>Background</Text>
    {isSheetOpen && (
      <Sheet title="Options" onClosed={jest.fn()}>
        <Switch label="Grid" hint="Draws a grid" isOn onToggle={jest.fn()} />
      </Sheet>
    )}
  </ModalBackground>
);

beforeEach(async () => {
  const { wrapper } = await createComponentHost();
  render(<Page isSheetOpen />, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(500));
});

it("passes a control's name and state in the props that native views read", () => {
  const { accessibilityLabel, accessibilityState } = screen.getByRole('switch').props;
  expect(accessibilityLabel).toBe('Grid');
  expect(accessibilityState.checked).toBe(true);
});

it('hides the background from screen readers only while it is open', async () => {
  expect(screen.queryByText('Background')).toBeNull();
  await screen.rerenderAsync(<Page isSheetOpen={false} />);
  expect(screen.getByText('Background')).toBeOnTheScreen();
});

it('keeps its content above the keyboard', async () => {
  const panel = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await act(async () => {
    fireEvent(panel, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 700 } },
    });
    for (const eventName of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } });
    }
  });
  expect(panel).toHaveStyle({ paddingBottom: 300 });
});
