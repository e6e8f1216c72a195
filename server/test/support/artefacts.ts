export const question = (number) => ({
  prompt: `What is ${number} times 10?`,
  options: [0, 1, 2, 3].map((extra) => String(number * 10 + extra)),
  correctIndex: 0,
  explanation: `Put a zero after ${number}.`,
});

/** The first option of each is right. */
export const questions = (count) =>
  Array.from({ length: count }, (_, index) => question(index + 1));

export const PAYLOADS = {
  quiz: { questions: questions(5) },
  summary: { text: 'The **Moon** pulls the sea.' },
  flashcards: { cards: [{ front: 'Ebb', back: 'The falling tide' }] },
  mindmap: { root: { label: 'Tides', children: [{ label: 'Neap', children: [] }] } },
  steps: { steps: [{ title: 'Find the port', text: 'Open its tide table.' }] },
};

export const storeArtefact = async (learner, bot, type, fields = {}) =>
  (
    await learner.post('/artefacts', {
      botId: bot.id,
      type,
      title: 'Tides',
      payload: PAYLOADS[type],
      ...fields,
    })
  ).body;

/** Finishes now, unless told otherwise. */
export const sit = async (learner, quiz, answers, fields = {}) =>
  (
    await learner.post('/attempts', {
      artefactId: quiz.id,
      answers,
      timerSec: null,
      durationSec: 40,
      finishedAt: '2099-01-01T00:00:00Z',
      ...fields,
    })
  ).body;
