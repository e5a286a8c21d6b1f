import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../render-app';

/** Replaces the text of the Patterns field, as a paste does. */
export async function enterText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Siteswap'), text);
  await advanceTime();
}

export async function animatePattern(notation: string) {
  await enterText(notation);
  await pressControl('Animate');
}
