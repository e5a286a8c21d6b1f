import { DEFAULT_QUERY } from '@/domain/generator';

import { openApp } from './fixture';

/** Launches the app at `path` with `fields` in the stored query. */
export function openWithQuery(page, path, fields, autoplayOptions = {}) {
  const storedRecords = {
    generator: [{ name: 'query', value: { ...DEFAULT_QUERY, ...fields } }],
    autoplay: Object.entries(autoplayOptions).map(([name, value]) => ({ name, value })),
  };
  return openApp(page, { path, storedRecords });
}
