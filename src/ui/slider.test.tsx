import { fireEvent, render, screen } from '@testing-library/react-native';

import { emitSliderValue } from '@test/flows/slider';

import { Slider } from './slider';

/** Returns the `onChange` mock. */
function renderSlider(value) {
  const onChange = jest.fn();
  const range = { min: 0.2, max: 0.8, step: 0.05 };
  render(<Slider label="Dwell" value={value} valueText="" range={range} onChange={onChange} />);
  return onChange;
}

it.each([0.2, 0.35, 0.7, 0.8])('reports the 32-bit float nearest to %d as that value', (value) => {
  const onChange = renderSlider(0.5);

  emitSliderValue('Dwell', Math.fround(value));

  expect(onChange).toHaveBeenCalledWith(value);
});

it.each([
  ['increment', 0.5, 0.55],
  ['decrement', 0.5, 0.45],
  ['increment', 0.8, 0.8],
])('handles the accessibility action %s at %d with %d', (actionName, value, expected) => {
  const onChange = renderSlider(value);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expected);
});
