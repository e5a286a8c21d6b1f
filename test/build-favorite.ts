import { createFavorite, type Favorite } from '@/domain/favorites';
import { createDefaultSettings, type PatternSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

interface FavoriteOverrides extends Partial<Omit<Favorite, 'settings'>> {
  settings?: Partial<PatternSettings>;
}

/** Returns a valid favorite whose ID defaults to `name`. */
export function buildFavorite(
  name: string,
  { notation = '441', settings, ...overrides }: FavoriteOverrides = {},
): Favorite {
  const draft = {
    name,
    notation,
    settings: { ...createDefaultSettings(requireSiteswap(notation)), ...settings },
  };
  return { ...createFavorite(draft, name, '2027-01-01T09:00:00.000Z'), ...overrides };
}
