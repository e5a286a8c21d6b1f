import fc from 'fast-check';

import {
  createThrow,
  formatNotation,
  parseSiteswap,
  requireSiteswap,
  type Rhythm,
} from '@/domain/siteswap';

/** Any permutation of the landing slots is a valid layer of single throws. */
function createLayerArbitrary(period: number) {
  const slotIndices = Array.from({ length: period }, (_, index) => index);
  return fc
    .tuple(
      fc.shuffledSubarray(slotIndices, { minLength: period }),
      fc.array(fc.nat(Math.floor(14 / period) - 1), { minLength: period, maxLength: period }),
    )
    .map(([landingIndices, extraPeriodCounts]) =>
      landingIndices.map(
        (landingIndex, index) =>
          ((landingIndex - index + period) % period) + extraPeriodCounts[index] * period,
      ),
    );
}

function createSiteswapArbitrary(rhythm: Rhythm, periods: number[], maxLayerCount: number) {
  return fc
    .constantFrom(...periods)
    .chain((period) =>
      fc.array(createLayerArbitrary(period), { minLength: 1, maxLength: maxLayerCount }),
    )
    .map((layers) => {
      const slots = layers[0].map((_, index) =>
        layers
          .filter((layer) => layer[index] > 0)
          .map((layer) => createThrow(rhythm, index, layer[index])),
      );
      return formatNotation({ rhythm, slots });
    })
    .filter((notation) => parseSiteswap(notation).ok)
    .map(requireSiteswap);
}

export const vanillaSiteswapArbitrary = createSiteswapArbitrary(
  'async',
  [1, 2, 3, 4, 5, 6, 7, 13],
  1,
);

/** Valid patterns of every kind: vanilla, multiplex, synchronous and synchronous multiplex. */
export const siteswapArbitrary = fc.oneof(
  vanillaSiteswapArbitrary,
  createSiteswapArbitrary('async', [1, 2, 3, 4, 5], 3),
  createSiteswapArbitrary('sync', [2, 4, 6, 8], 2),
);
