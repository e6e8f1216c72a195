import { BOT_COLOURS, type BotInput } from '@lorefinch/core';

export interface Subject {
  /** Its folder under lessons/. */
  folder: string;
  bot: Partial<BotInput>;
  memory: string;
  /** Each quiz topic, with the places of its questions in the folder's questions.txt. */
  quizzes: Record<string, number[]>;
}

export const BIOLOGY: Subject = {
  folder: 'cell-biology',
  bot: {
    name: 'Cell Biology',
    subject: 'Cell Biology',
    level: 'A-Level',
    style: 'visual',
    icon: 'leaf',
    colour: BOT_COLOURS[0],
    goals: 'Full marks on membrane transport',
  },
  memory:
    'Has been studying osmosis, and remembers it best from diagrams. Forgets that a more negative water potential is a lower one. Next: calculations with pressure potential.',
  quizzes: {
    Osmosis: [0, 1, 3, 4, 5, 7, 12, 13, 16, 21],
    'Water potential': [2, 9, 10, 11, 17, 19],
    'Membrane transport': [6, 8, 14, 15, 18, 20],
  },
};

export const ALGEBRA: Subject = {
  folder: 'algebra',
  bot: {
    name: 'Algebra',
    subject: 'Algebra',
    level: 'A-Level',
    style: 'detailed',
    icon: 'calculator',
    colour: BOT_COLOURS[1],
    goals: 'Solve any quadratic without notes',
  },
  memory:
    'Factorises quadratics with confidence, but drops the negative root when taking a square root. Likes every step written out. Next: reading a turning point from a completed square.',
  quizzes: {
    'Quadratic equations': [0, 3, 4, 5, 6, 14, 16, 19, 20, 21],
    'Discriminants and roots': [1, 2, 9, 10, 11, 17, 18],
    'Quadratic graphs': [7, 8, 12, 13, 15],
  },
};

export const ECONOMICS: Subject = {
  folder: 'microeconomics',
  bot: {
    name: 'Microeconomics',
    subject: 'Microeconomics',
    level: 'A-Level',
    style: 'quiz',
    icon: 'trending-up',
    colour: BOT_COLOURS[3],
  },
  memory:
    'Can calculate price elasticity from two percentages. Is unsure which way revenue moves when demand is inelastic. Next: who bears a tax.',
  quizzes: {
    'Price elasticity': [0, 1, 2, 3, 6, 7, 8, 13, 14, 15],
    'Elasticity and revenue': [4, 5, 11, 12, 16, 19, 20],
  },
};
