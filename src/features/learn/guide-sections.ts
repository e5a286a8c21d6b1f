interface GuideExample {
  notation: string;
  label: string;
}

interface GuideSection {
  title: string;
  text: string;
  hasThrowHeightChart?: boolean;
  examples: readonly GuideExample[];
}

export const GUIDE_SECTIONS: readonly GuideSection[] = [
  {
    title: 'One number per throw',
    text: 'The hands take turns on a steady beat. Each number says how many beats pass before that ball is thrown again. At the end the numbers repeat, and the length of one round is the period.',
    examples: [
      { notation: '3', label: 'Cascade' },
      { notation: '531', label: 'High, low, pass' },
    ],
  },
  {
    title: 'Bigger means higher',
    text: 'Odd numbers cross to the other hand. Even numbers come back to the same hand. After 9 come letters: a is 10.',
    hasThrowHeightChart: true,
    examples: [
      { notation: '4', label: 'Never crosses' },
      { notation: '5', label: 'Always crosses' },
    ],
  },
  {
    title: '0, 1 and 2 are special',
    text: 'A 0 is an empty hand. A 1 is a quick pass straight across. A 2 is a ball that stays in the hand.',
    examples: [
      { notation: '330', label: 'Empty hand' },
      { notation: '441', label: 'Pass' },
      { notation: '423', label: 'Hold' },
    ],
  },
  {
    title: 'The average is the number of balls',
    text: '5, 3 and 4 average 4, so 534 needs four balls. The order matters too: in 543 the throws would all land together.',
    examples: [
      { notation: '534', label: 'Four balls' },
      { notation: '97531', label: 'Five balls' },
    ],
  },
  {
    title: 'Ground state or excited',
    text: 'A ground-state pattern can follow the cascade or fountain directly. An excited one needs extra throws: 51 takes a 4 to get in and a 2 to get out.',
    examples: [
      { notation: '55500', label: 'Ground' },
      { notation: '51', label: 'Excited' },
    ],
  },
  {
    title: 'Orbits and primes',
    text: 'An orbit is a set of throws that always goes to the same balls: in 423, one ball makes every 3. A prime pattern cannot be split into shorter ones, as 423 can into 42 and 3.',
    examples: [
      { notation: '423', label: 'Two orbits' },
      { notation: '441', label: 'Prime' },
    ],
  },
  {
    title: 'Both hands at once',
    text: 'Round brackets hold the left and the right hand’s throws, made together. An x makes a throw cross, and a * repeats everything on the other side.',
    examples: [
      { notation: '(4,4)', label: 'Together' },
      { notation: '(4,2x)*', label: 'Box' },
    ],
  },
  {
    title: 'Two balls from one hand',
    text: 'Square brackets are a multiplex: those balls leave one hand on the same beat.',
    examples: [{ notation: '[54][22]2', label: 'Splits' }],
  },
];
