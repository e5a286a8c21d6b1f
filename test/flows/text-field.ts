import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../render-app';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
