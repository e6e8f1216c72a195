/** A folder under lessons/ for each of the editor's starting points. */
export const COURSES = [
  {
    folder: 'algebra',
    title: 'quadratic equations',
    subject: /algebra|math/i,
    topic: /quadratic/i,
  },
  {
    folder: 'cell-biology',
    title: 'osmosis',
    subject: /biology/i,
    topic: /osmosis|water potential/i,
  },
  {
    folder: 'microeconomics',
    title: 'price elasticity',
    subject: /economics/i,
    topic: /elasticity|inelastic/i,
  },
];
