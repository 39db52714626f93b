import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { expoClock } from './expoClock';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Madrid' }]),
}));

it('returns the time zone without a native call', () => {
  getCalendars.mockClear();
  expect(expoClock.getTimeZone()).toBe('Europe/Madrid');
  expect(getCalendars).not.toHaveBeenCalled();
});

it('reads the time zone again when the app returns to the front', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');
  expect(expoClock.getTimeZone()).toBe('Asia/Tokyo');
});
