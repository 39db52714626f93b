import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createMemoryStorage } from '../../../dev/createMemoryStorage';
import { fillFields, pressControl } from '../../../dev/testing/formActions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const pickSearchResult = async (name) => {
  await pressControl('Search');
  fireEvent.changeText(screen.getByLabelText('Name or designation'), name);
  fireEvent.press(screen.getAllByText(name)[0]);
  await advanceTime(1400);
};

const createNightStorage = () => createMemoryStorage({ settings: '{"nightMode":true}' });

it('lists 88 constellations', async () => {
  await renderApp();
  await pressControl('Search');
  await pressControl(/Constellations/);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(88);
});

it('slews to the picked object', async () => {
  await renderApp();
  await pickSearchResult('Jupiter');
  expect(screen.getByLabelText('View direction')).toHaveTextContent(/27\.0°\s+94\.3°/);
});

it('says when an object below the horizon rises', async () => {
  await renderApp();
  await pickSearchResult('Vega');
  expect(screen.getByText(/^Below horizon · Rises 03:1\d \(16 Jan\)/)).toBeOnTheScreen();
});

it('warns about eye safety before it guides to the Sun', async () => {
  await renderApp({ startUtc: '2027-01-15T12:00Z' });
  await pickSearchResult('Sun');
  expect(screen.getByLabelText('Marked object')).toHaveTextContent(/Never look at it/);
});

it.each(['zzzz', '('])('says that nothing matches "%s"', async (query) => {
  await renderApp();
  await pressControl('Search');
  await fillFields({ 'Name or designation': query });
  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing found/);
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
