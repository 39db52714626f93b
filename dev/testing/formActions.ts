import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
};

/** Replaces the text of each field that `textsByLabel` names. */
export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
};
