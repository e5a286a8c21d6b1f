import { describeSiteswapError } from '@/components/siteswap-error-text';
import type { DeclinedFeature, LinkError, OmittedKey } from '@/domain/sharing';

const DECLINED_FEATURE_MESSAGES: Record<DeclinedFeature, string> = {
  bounce: 'This Juggling Lab link has bounce throws, which the app cannot show.',
  passing: 'This Juggling Lab link is a passing pattern. The app shows one juggler.',
  hss: 'This Juggling Lab link uses a hand siteswap, which the app cannot show.',
  jml: 'This Juggling Lab link holds a JML animation instead of a siteswap.',
  modifier: 'This Juggling Lab link marks throws or hands with letters that the app cannot show.',
};

const OMITTED_MOVEMENT_NAMES: Record<OmittedKey, string> = { hands: 'hand', body: 'body' };

const RESEND_ADVICE = 'Ask the sender to share it again.';

export function describeLinkError(error: LinkError): string {
  switch (error.code) {
    case 'no-link':
    case 'malformed':
      return `The link is damaged or incomplete. ${RESEND_ADVICE}`;
    case 'too-large':
      return 'The text is too long to be a pattern link. Paste the link on its own.';
    case 'unknown-version':
      return 'The link comes from a newer version of the app. Update the app and open it again.';
    case 'invalid-parameter':
      return `Its name or one of its settings is not valid. ${RESEND_ADVICE}`;
    case 'invalid-notation':
      if (error.siteswapError.code === 'empty') return describeLinkError({ code: 'malformed' });
      return `Its siteswap is not valid.\n${describeSiteswapError(error.siteswapError).title}. ${RESEND_ADVICE}`;
    case 'declined':
      return DECLINED_FEATURE_MESSAGES[error.feature];
  }
}

export function describeOmittedKeys(omittedKeys: readonly OmittedKey[]): string {
  const names = omittedKeys.map((key) => OMITTED_MOVEMENT_NAMES[key]).join(' and ');
  return `The link’s own ${names} movements were left out. The throws are the same.`;
}
