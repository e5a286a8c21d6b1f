import { render, screen } from '@testing-library/react-native';

import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

import { PatternDetails } from './pattern-details';

function renderDetails(notation, startHand = 'right') {
  const siteswap = requireSiteswap(notation);
  const { colors } = createDefaultSettings(siteswap);
  render(<PatternDetails siteswap={siteswap} startHand={startHand} colors={colors} />);
}

test.each([
  ['51', 'Start with: 2 right, 1 left'],
  ['51', 'Period: 2'],
  ['51', 'State: Excited'],
  ['51', 'Prime: Yes'],
  ['51', 'From cascade and back: 4 into 51, then 2'],
  ['15', 'From cascade and back: 4 into 51, then 2'],
  ['144', 'From cascade and back: Direct, as 441'],
  ['534', 'From fountain and back: Direct'],
  ['531', 'Orbits: 501 with 2 objects, 030 with 1 object'],
])('%s shows "%s"', (notation, expectedLabel) => {
  renderDetails(notation);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a left-hand start mirrors the starting hands', () => {
  renderDetails('3', 'left');
  expect(screen.getByLabelText('Start with: 1 right, 2 left')).toBeOnTheScreen();
});

test('a synchronous pattern shows no transitions', () => {
  renderDetails('(4,4)');
  expect(screen.queryByText('From fountain and back')).toBeNull();
});
