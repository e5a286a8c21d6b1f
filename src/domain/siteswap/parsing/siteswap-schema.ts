import * as v from 'valibot';

import { parseSiteswap } from './parse';

/** Accepts text that `parseSiteswap` accepts, and outputs its `Siteswap`. */
export const SiteswapSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parseSiteswap(dataset.value);
    if (result.ok) return result.siteswap;
    addIssue({ message: `notation must be a valid siteswap (${result.error.code})` });
    return NEVER;
  }),
);
