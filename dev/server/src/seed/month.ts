import type { Student } from './student.ts';
import { ALGEBRA, BIOLOGY, ECONOMICS } from './subjects.ts';

type Entry = [daysAgo: number, activity: (student: Student) => Promise<unknown>];

/** Ten days in a row, a patchy fortnight, and a streak of five that today can carry on. */
export const MONTH: Entry[] = [
  [29, (student) => student.keepReply(BIOLOGY, 'How does osmosis work?')],
  [29, (student) => student.sit(BIOLOGY, 'Osmosis', { wrong: 5 })],
  [
    28,
    (student) =>
      student.chat(ALGEBRA, 'How do I solve a quadratic equation?', 'Give me an example'),
  ],
  [28, (student) => student.sit(ALGEBRA, 'Quadratic equations', { wrong: 6 })],
  [27, (student) => student.learnCards(BIOLOGY, 'Osmosis')],
  [26, (student) => student.sit(BIOLOGY, 'Osmosis', { wrong: 4 })],
  [25, (student) => student.build(ALGEBRA, 'steps', 'Quadratic equations')],
  [25, (student) => student.sit(ALGEBRA, 'Quadratic equations', { wrong: 4 })],
  [24, (student) => student.sit(BIOLOGY, 'Water potential', { wrong: 4 })],
  [
    24,
    (student) =>
      student.note(BIOLOGY, 'Pure water is **0 kPa**. Water moves towards the more negative side.'),
  ],
  [23, (student) => student.build(BIOLOGY, 'mindmap', 'Osmosis')],
  [
    22,
    (student) =>
      student.chat(ECONOMICS, 'Teach me price elasticity', 'Cinema tickets', 'Is it 20?', '-3'),
  ],
  [22, (student) => student.sit(ECONOMICS, 'Price elasticity', { wrong: 4 })],
  [21, (student) => student.sit(ALGEBRA, 'Quadratic equations', { wrong: 3 })],
  [20, (student) => student.sit(BIOLOGY, 'Osmosis', { wrong: 2 })],
  [17, (student) => student.sit(ALGEBRA, 'Discriminants and roots', { wrong: 4 })],
  [17, (student) => student.keepReply(ALGEBRA, 'What are the common mistakes?')],
  [16, (student) => student.sit(ECONOMICS, 'Price elasticity', { wrong: 3 })],
  [15, (student) => student.build(ECONOMICS, 'summary', 'Price elasticity')],
  [15, (student) => student.sit(BIOLOGY, 'Membrane transport', { wrong: 2 })],
  [12, (student) => student.sit(ALGEBRA, 'Discriminants and roots', { wrong: 2 })],
  [12, (student) => student.sit(BIOLOGY, 'Water potential', { wrong: 3 })],
  [11, (student) => student.sit(ECONOMICS, 'Elasticity and revenue', { wrong: 3 })],
  [9, (student) => student.sit(ALGEBRA, 'Quadratic equations', { wrong: 2 })],
  [9, (student) => student.sit(BIOLOGY, 'Water potential', { wrong: 2 })],
  [8, (student) => student.sit(ECONOMICS, 'Price elasticity', { wrong: 3 })],
  [5, (student) => student.sit(BIOLOGY, 'Membrane transport', { wrong: 2 })],
  [4, (student) => student.sit(ALGEBRA, 'Discriminants and roots', { wrong: 1 })],
  [
    4,
    (student) => student.note(ECONOMICS, 'Inelastic demand: price and revenue move the same way.'),
  ],
  [3, (student) => student.sit(BIOLOGY, 'Osmosis', { wrong: 1 })],
  [3, (student) => student.learnCards(ALGEBRA, 'Quadratic equations')],
  [2, (student) => student.sit(ALGEBRA, 'Quadratic graphs', { wrong: 2 })],
  [2, (student) => student.sit(ECONOMICS, 'Price elasticity', { wrong: 1 })],
  [1, (student) => student.sit(ALGEBRA, 'Discriminants and roots', { wrong: 0 })],
  [1, (student) => student.sit(ALGEBRA, 'Quadratic equations', { wrong: 1 })],
  [1, (student) => student.sit(BIOLOGY, 'Water potential', { wrong: 1 })],
  [1, (student) => student.chat(BIOLOGY, 'Put it in a table')],
];
