const questions = [2, 3].map((n) => ({
  prompt: `What is half of ${2 * n}?`,
  options: [n, 7, 8, 9].map(String),
  correctIndex: 0,
  explanation: `Twice ${n} is ${2 * n}.`,
}));

const create = (type, payload) => (account, bot) =>
  account.call('POST', '/artefacts', {
    botId: bot.id,
    type,
    title: `${bot.name} ${type}`,
    payload,
  });

/** Two questions, whose first options are right. */
export const createQuiz = create('quiz', { questions });
export const createDeck = create('flashcards', { cards: [{ front: 'Half of 8', back: '4' }] });
