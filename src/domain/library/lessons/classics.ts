import type { LessonChapter } from '../types';

export const CLASSICS_CHAPTER: LessonChapter = {
  id: 'classics',
  title: 'Three-ball classics',
  summary: 'The patterns that every juggler gets asked for.',
  lessons: [
    {
      id: '441',
      title: '441',
      notation: '441',
      handStyle: 'normal',
      steps: [
        'With one ball, pass straight across without looking. That is a 1.',
        'With three, throw straight up from each hand in turn, then pass the last ball.',
        'The hand that takes the pass starts the next round.',
      ],
      goal: '10 rounds in a row',
    },
    {
      id: 'shower',
      title: 'The shower',
      notation: '51',
      handStyle: 'normal',
      steps: [
        'Throw two balls from one hand, quickly, along the same high arc.',
        'Pass each across as soon as it lands.',
        'Put the third ball in the catching hand, and pass it just after the second throw.',
      ],
      goal: '20 high throws in a row',
    },
    {
      id: '531',
      title: '531',
      notation: '531',
      handStyle: 'normal',
      steps: [
        'Practise one high crossing throw, well above your head.',
        'Follow it with a very low crossing throw and then a pass.',
        'Try one round from the cascade before you join rounds together.',
      ],
      goal: 'Five rounds in a row',
    },
    {
      id: 'windmill',
      title: 'The windmill',
      notation: '3',
      handStyle: 'windmill',
      steps: [
        'In a cascade, make single throws under your other arm.',
        'Now make every throw from that hand go under, while the other throws over the top.',
        'All the balls circle one way. Learn the other way too.',
      ],
      goal: '20 catches in each direction',
    },
    {
      id: 'mills-mess',
      title: 'Mills Mess',
      notation: '3',
      handStyle: 'mills-mess',
      steps: [
        'Cross your arms and throw from the top hand.',
        'Throw from the other hand as your arms open, then from the first as it crosses underneath.',
        'The other arm is now on top. Repeat the three throws going back.',
      ],
      goal: 'Five times there and back',
    },
    {
      id: 'box',
      title: 'The box',
      notation: '(4,2x)*',
      handStyle: 'box',
      steps: [
        'With two balls, throw one straight up and pass the other into that hand at the same moment.',
        'Practise on both sides until the high ball stops drifting inwards.',
        'Add the third ball and rock from side to side like a see-saw.',
      ],
      goal: '20 passes in a row',
    },
  ],
};
