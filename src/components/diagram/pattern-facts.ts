import {
  countStartingObjects,
  findGroundTransitions,
  type Hand,
  isPrime,
  removeRepetitions,
  type Siteswap,
} from '@/domain/siteswap';

interface PatternFact {
  readonly label: string;
  readonly value: string;
}

export function listPatternFacts(siteswap: Siteswap, startHand: Hand): PatternFact[] {
  return [
    { label: 'Start with', value: describeStart(siteswap, startHand) },
    { label: 'Period', value: String(siteswap.period) },
    { label: 'State', value: siteswap.isGroundState ? 'Ground' : 'Excited' },
    { label: 'Prime', value: isPrime(removeRepetitions(siteswap)) ? 'Yes' : 'No' },
    ...listTransitionFacts(siteswap),
  ];
}

/** A left-hand start mirrors the pattern. */
function describeStart(siteswap: Siteswap, startHand: Hand): string {
  const { left, right } = countStartingObjects(siteswap);
  return startHand === 'right' ? `${right} right, ${left} left` : `${right} left, ${left} right`;
}

function listTransitionFacts(siteswap: Siteswap): PatternFact[] {
  const transitions = findGroundTransitions(siteswap);
  if (!transitions) return [];
  const baseName = siteswap.objectCount % 2 === 1 ? 'cascade' : 'fountain';
  return [
    { label: `From ${baseName}`, value: transitions.entry || 'Direct' },
    { label: `To ${baseName}`, value: transitions.exit || 'Direct' },
  ];
}
