import { fireEvent, screen, within } from '@testing-library/react-native';

/** Emits `value` from the native view of the slider with the accessible `name`. */
export function emitSliderValue(name, value) {
  const slider = screen.getByRole('adjustable', { name });
  const nativeSlider = within(slider).getByTestId('native-slider', { includeHiddenElements: true });
  fireEvent(nativeSlider, 'valueChange', value);
}
