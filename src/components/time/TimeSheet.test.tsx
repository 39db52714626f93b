import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, setAppState } from '../../../dev/testing/renderApp';

const UPDATE_INTERVAL_MS = 200;

const pressControl = async (element) => {
  fireEvent.press(element);
  await advanceTime(UPDATE_INTERVAL_MS);
};

const getStripLabel = () => screen.getByLabelText(/^Time: /).props.accessibilityLabel;

beforeEach(async () => {
  await renderApp();
  fireEvent.press(screen.getByLabelText(/^Time: /));
});

it('switches to manual time on a step', async () => {
  await pressControl(screen.getByText('+1 hour'));
  expect(getStripLabel()).toBe('Time: 00:00, 16 Jan 2027, Manual time');
});

it('counts every step of a burst that is faster than the display', async () => {
  fireEvent.press(screen.getByText('−1 day'));
  fireEvent.press(screen.getByText('−1 day'));
  await pressControl(screen.getByText('−1 day'));
  expect(getStripLabel()).toContain('12 Jan 2027');
});

it('returns to live time on Now', async () => {
  await pressControl(screen.getByText('Sunset'));
  await pressControl(screen.getByText('Now'));
  expect(getStripLabel()).toBe('Time: 23:00, 15 Jan 2027, Live');
});

it('picks a distant date and time, one field after another', async () => {
  fireEvent.press(screen.getByLabelText(/^Pick date/));
  fireEvent.press(screen.getByLabelText('Year, 2027'));
  for (const optionText of ['1960s', '1969', 'Jul', '20', '21', '15', '+1 minute']) {
    await pressControl(screen.getByText(optionText));
  }
  expect(getStripLabel()).toContain('21:16, 20 Jul 1969');
});

it('jumps to full darkness', async () => {
  await pressControl(screen.getByText('Full darkness'));
  expect(getStripLabel()).toContain('19:48, 15 Jan 2027');
});

it('moves through the night when a screen reader adjusts the slider', () => {
  fireEvent(screen.getByLabelText('Time of night'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getStripLabel()).toContain('23:18, 15 Jan 2027');
});

it('plays in reverse at the chosen speed', async () => {
  fireEvent.press(screen.getByLabelText('1 hour per second'));
  await pressControl(screen.getByLabelText('Play in reverse'));
  await pressControl(screen.getByLabelText('Pause'));
  expect(getStripLabel()).toContain('22:48, 15 Jan 2027');
});

it('does not play on in the background', async () => {
  await pressControl(screen.getByLabelText('Play'));
  await setAppState('background');
  await advanceTime(7_200_000);
  await setAppState('active');
  expect(getStripLabel()).toContain('23:02, 15 Jan 2027');
});

it('shows the live time at once after the background', async () => {
  await setAppState('background');
  await advanceTime(7_200_000);
  await setAppState('active');
  expect(getStripLabel()).toBe('Time: 01:00, 16 Jan 2027, Live');
});
