import { render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

import { PatternThumbnail } from './pattern-thumbnail';

const COLORS = ['#111111', '#222222', '#333333'];

it.each([
  ['ball', Circle, 'fill'],
  ['club', Path, 'fill'],
  ['ring', Circle, 'stroke'],
])('draws each %s in its own color', (objectType, shapeType, colorProp) => {
  const settings = { ...createDefaultSettings(requireSiteswap('531')), objectType, colors: COLORS };

  render(<PatternThumbnail notation="531" settings={settings} size={48} />);

  const shapes = screen.UNSAFE_getAllByType(shapeType).slice(-COLORS.length);
  expect(shapes.map(({ props }) => props[colorProp])).toEqual(COLORS);
});
