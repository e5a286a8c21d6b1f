import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './slider';

it.each([0.2, 0.35, 0.7, 0.8])('reports the 32-bit float nearest to %d as that value', (value) => {
  const onChange = jest.fn();
  const range = { min: 0.2, max: 0.8, step: 0.05 };
  render(<Slider label="Dwell" value={0.5} valueText="0.5" range={range} onChange={onChange} />);

  fireEvent(screen.getByRole('slider', { name: 'Dwell' }), 'valueChange', Math.fround(value));

  expect(onChange).toHaveBeenCalledWith(value);
});
