import type { LessonChapter } from '../types';

export const FIRST_TRICKS_CHAPTER: LessonChapter = {
  id: 'first-tricks',
  title: 'First tricks',
  summary: 'New throws to mix into your cascade.',
  lessons: [
    {
      id: 'tennis',
      title: 'Juggler’s tennis',
      notation: '3',
      handStyle: 'tennis',
      steps: [
        'Use one ball of a different colour.',
        'When it lands, carry it outwards and throw it over the other two.',
        'Do that once from each hand, then every time it comes round.',
      ],
      goal: 'The same ball over the top 10 times in a row',
    },
    {
      id: 'half-shower',
      title: 'Half shower',
      notation: '3',
      handStyle: 'half-shower',
      steps: [
        'Make every throw from one hand go over the top.',
        'Keep the other hand’s throws low and inside.',
        'Swap the two jobs and learn it the other way round.',
      ],
      goal: '20 catches in each direction',
    },
    {
      id: 'reverse-cascade',
      title: 'Reverse cascade',
      notation: '3',
      handStyle: 'reverse',
      steps: [
        'With two balls, throw both from the outside so that they fall through the middle.',
        'Catch near your centre line and swing outwards to throw again.',
        'Add the third ball and keep the throws soft.',
      ],
      goal: '30 catches in a row',
    },
    {
      id: 'two-in-one-hand',
      title: 'Two in one hand',
      notation: '40',
      handStyle: 'normal',
      steps: [
        'Hold two balls in one hand and throw the first straight up from near your middle.',
        'As it peaks, throw the second from the same spot, then move out to catch.',
        'Give your weaker hand twice the practice.',
      ],
      goal: '20 catches with each hand',
    },
    {
      id: 'columns',
      title: 'Columns',
      notation: '(4,4)(4,0)',
      handStyle: 'one-up-two-up',
      steps: [
        'Throw one ball straight up the middle.',
        'As it peaks, throw the other two together, one on each side.',
        'Catch the middle ball, send it up again and move back out for the pair.',
      ],
      goal: '10 rounds with the pair landing together',
    },
    {
      id: '423',
      title: 'Your first siteswap: 423',
      notation: '423',
      handStyle: 'normal',
      steps: [
        'From a cascade, throw one ball straight up, a little higher than usual. That is the 4.',
        'The other hand just holds its ball for a beat. That is the 2.',
        'Throw an ordinary 3 from the first hand, then repeat on the other side.',
      ],
      goal: '10 rounds, then back to the cascade without stopping',
    },
  ],
};
