import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { getSkyUtcMs } from '@/actions/time';
import { useTimeStore } from '@/stores/time.store';

import { createComponentHost } from '../../../dev/testing/createComponentHost';
import { BRITISH_CLOCK_PREFERENCES } from '../../../dev/testing/defaultScene';
import { TimeSheet } from './TimeSheet';

const UPDATE_INTERVAL_MS = 200;

const pressControl = (element) => {
  fireEvent.press(element);
  act(() => jest.advanceTimersByTime(UPDATE_INTERVAL_MS));
};

const getDateField = () => screen.getByLabelText(/^Pick date/);
const getTimeField = () => screen.getByLabelText(/^Pick time/);

let host;
beforeEach(async () => {
  host = await createComponentHost();
  render(<TimeSheet />, { wrapper: host.wrapper });
});

it('follows live time on the minute', () => {
  act(() => jest.advanceTimersByTime(60_000));
  expect(getTimeField()).toHaveTextContent('23:01');
});

it('steps by an hour into the next day', () => {
  pressControl(screen.getByText('+1 hour'));
  expect(getDateField()).toHaveTextContent('16 Jan 2027');
});

it('shows a burst of steps at 5 Hz, and loses none', () => {
  fireEvent.press(screen.getByText('−1 day'));
  fireEvent.press(screen.getByText('−1 day'));
  expect(getDateField()).toHaveTextContent('14 Jan 2027');
  pressControl(screen.getByText('−1 day'));
  expect(getDateField()).toHaveTextContent('12 Jan 2027');
});

it('returns to live time on Now', () => {
  pressControl(screen.getByText('Sunset'));
  pressControl(screen.getByText('Now'));
  expect(useTimeStore.getState().live).toBe(true);
});

it('picks a distant date and time, one field after another', () => {
  fireEvent.press(getDateField());
  fireEvent.press(screen.getByLabelText('Year, 2027'));
  for (const optionText of ['1960s', '1969', 'Jul', '20', '21', '15', '+1 minute']) {
    pressControl(screen.getByText(optionText));
  }
  expect(getSkyUtcMs(host.clock)).toBe(Date.parse('1969-07-20T21:16+01:00'));
});

it('jumps to full darkness', () => {
  pressControl(screen.getByText('Full darkness'));
  expect(getTimeField()).toHaveTextContent('19:48');
});

it('moves through the night when a screen reader adjusts the slider', () => {
  fireEvent(screen.getByLabelText('Time of night'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getTimeField()).toHaveTextContent('23:18');
});

it('plays in reverse at the chosen speed, until Pause', () => {
  fireEvent.press(screen.getByLabelText('1 hour per second'));
  pressControl(screen.getByLabelText('Play in reverse'));
  pressControl(screen.getByLabelText('Pause'));
  expect(getTimeField()).toHaveTextContent('22:48');
});

it.each([
  [0, 'Sun Mon Tue Wed Thu Fri Sat'],
  [1, 'Mon Tue Wed Thu Fri Sat Sun'],
  [6, 'Sat Sun Mon Tue Wed Thu Fri'],
])('orders the calendar columns for firstWeekdayIndex %i', (firstWeekdayIndex, expected) => {
  host.clock.getPreferences = () => ({ ...BRITISH_CLOCK_PREFERENCES, firstWeekdayIndex });
  fireEvent.press(getDateField());
  const headings = screen.getAllByText(/^(Sun|Mon|Tue|Wed|Thu|Fri|Sat)$/, {
    includeHiddenElements: true,
  });
  expect(headings.map(({ props }) => props.children).join(' ')).toBe(expected);
});
