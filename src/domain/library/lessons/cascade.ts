import type { LessonChapter } from '../types';

export const CASCADE_CHAPTER: LessonChapter = {
  id: 'cascade',
  title: 'Your first cascade',
  summary: 'From one ball to three.',
  lessons: [
    {
      id: 'one-ball',
      title: 'One ball',
      notation: '300',
      handStyle: 'normal',
      steps: [
        'Stand with your elbows by your sides and your palms up, as if carrying a tray.',
        'Scoop the ball towards your middle and throw it across, as high as the top of your head.',
        'Watch the top of the arc and let the ball fall into your other hand. Do not reach up.',
      ],
      goal: '20 throws in a row without moving your feet',
    },
    {
      id: 'two-balls',
      title: 'Two balls',
      notation: '330',
      handStyle: 'normal',
      steps: [
        'Hold one ball in each hand and throw the first across.',
        'When it reaches the top, throw the second underneath it, just as high.',
        'Say “throw, throw, catch, catch”. If you hand the second ball across, start with your weaker hand.',
      ],
      goal: '10 clean exchanges starting from each hand',
    },
    {
      id: 'three-throws',
      title: 'Three throws',
      notation: '[32]3322[22]2',
      handStyle: 'normal',
      steps: [
        'Hold two balls in one hand and one in the other. Start with the hand that has two.',
        'Throw each ball as the one before it reaches the top: right, left, right.',
        'Catch all three and stop. The other hand now has two, so it starts the next round.',
      ],
      goal: 'Three throws and three catches, five times running',
    },
    {
      id: 'cascade',
      title: 'The cascade',
      notation: '3',
      handStyle: 'normal',
      steps: [
        'Add a fourth throw and stop. When that is easy, add a fifth.',
        'Count the throws aloud to keep the beat even.',
        'If the pattern runs away from you, practise facing a wall.',
      ],
      goal: '30 catches in a row',
    },
  ],
};
