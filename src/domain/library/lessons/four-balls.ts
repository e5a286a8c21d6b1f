import type { LessonChapter } from '../types';

export const FOUR_BALLS_CHAPTER: LessonChapter = {
  id: 'four-balls',
  title: 'Four balls',
  summary: 'Two in each hand, and then across.',
  lessons: [
    {
      id: 'two-and-hold',
      title: 'Two and a hold',
      notation: '42',
      handStyle: 'normal',
      steps: [
        'Juggle two in one hand while the other holds a ball.',
        'Keep both balls on their own side of your nose.',
        'Change hands, and work until the two sides look alike.',
      ],
      goal: '50 catches with your weaker hand',
    },
    {
      id: 'synchronous-fountain',
      title: 'Both hands together',
      notation: '(4,4)',
      handStyle: 'normal',
      steps: [
        'Hold two balls in each hand and throw one from each at the same time.',
        'Throw the second pair as the first peaks, catch all four and stop.',
        'Add one pair at a time, and check that the peaks are level.',
      ],
      goal: '10 pairs in a row',
    },
    {
      id: 'fountain',
      title: 'The fountain',
      notation: '4',
      handStyle: 'normal',
      steps: [
        'Make the same throws, but let the hands take turns.',
        'Start with four throws and four catches. No ball changes hands.',
        'Listen for an even beat. If the hands drift together, one is throwing lower.',
      ],
      goal: '30 catches in a row',
    },
    {
      id: 'four-ball-half-shower',
      title: 'Four-ball half shower',
      notation: '53',
      handStyle: 'half-shower',
      steps: [
        'Throw high and across from your stronger hand.',
        'Answer with a low crossing throw from the other.',
        'Keep the fountain’s beat, and watch only the high arc.',
      ],
      goal: '20 catches in each direction',
    },
  ],
};
