import type { LessonChapter } from '../types';

export const FIVE_BALLS_CHAPTER: LessonChapter = {
  id: 'five-balls',
  title: 'Five balls',
  summary: 'Build the height and the speed one at a time.',
  lessons: [
    {
      id: 'three-up-flash',
      title: 'Three-up flash',
      notation: '55500',
      handStyle: 'normal',
      steps: [
        'Throw three balls high and across, all before the first comes down.',
        'Clap once while your hands are empty.',
        'Catch them in the rhythm in which you threw them.',
      ],
      goal: 'Five flashes in a row',
    },
    {
      id: 'snake',
      title: 'The snake',
      notation: '50505',
      handStyle: 'normal',
      steps: [
        'Start with three balls in one hand and throw them along one high arc.',
        'Send each straight back as it lands.',
        'Both arcs should peak at the same height.',
      ],
      goal: 'Five times there and back',
    },
    {
      id: '552',
      title: '552',
      notation: '552',
      handStyle: 'normal',
      steps: [
        'With four balls, throw right, left, high and across, and pause.',
        'Then throw left, right and pause again.',
        'Use the pauses to see whether the throws cross in front of your face.',
      ],
      goal: '30 catches in a row',
    },
    {
      id: '5551',
      title: '5551',
      notation: '5551',
      handStyle: 'normal',
      steps: [
        'Make three high crossing throws, then pass the fourth ball across.',
        'Go straight into the next round. This is full five-ball speed.',
        'Start with the other hand to pass the other way.',
      ],
      goal: 'Five rounds on each side',
    },
    {
      id: 'five-ball-cascade',
      title: 'Five-ball cascade',
      notation: '5',
      handStyle: 'normal',
      steps: [
        'Hold three in your stronger hand. Throw all five and let them drop: they should land in two tidy piles.',
        'Now catch all five. Then go for six throws, and seven.',
        'Practise a little every day, and end each run with a clean finish. Expect it to take months.',
      ],
      goal: '20 catches in a row',
    },
  ],
};
