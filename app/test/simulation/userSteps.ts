import { dueItems } from '@/services/cache/reviewQueries';
import { selectArtefact } from '@/store/artefacts/artefactsSlice';
import { deleteArtefact } from '@/store/artefacts/artefactsThunks';
import { selectReported } from '@/store/attempts/attemptsSlice';
import { recordAttempt, setReported } from '@/store/attempts/attemptsThunks';
import { bots } from '@/store/bots/botsSlice';
import { deleteBot } from '@/store/bots/botsThunks';
import { selectCanAsk } from '@/store/chat/chatSelectors';
import { sendMessage, sendTurn } from '@/store/chat/turnThunks';
import { rateCard, setDeckRatings } from '@/store/decks/deckThunks';
import { selectNotes } from '@/store/notes/notesSlice';
import { deleteNote, editNote, loadNotes, saveNote } from '@/store/notes/notesThunks';
import { enqueue, releaseHeld } from '@/store/outbox/outboxThunks';
import { readFromCache } from '@/store/readings/readFromCache';
import { draftReview } from '@/store/reviews/foresee';

const RATINGS = ['again', 'knew'];

export async function notesOn(device) {
  await device.run(loadNotes());
  return device.select(selectNotes).toSorted((a, b) => a.text.localeCompare(b.text));
}

const botsOn = (device, world) => world.bots.filter(({ id }) => device.select(bots.selectById, id));

export async function failedMessagesOn(device, world) {
  const failed = [];
  for (const bot of botsOn(device, world)) {
    for (const { id, text, state } of await device.chat(bot)) {
      if (state === 'failed') failed.push({ id, text, botId: bot.id });
    }
  }
  return failed;
}

async function openArtefact({ device, world, pick }, type?) {
  const { id } = pick(world.artefacts.filter((artefact) => !type || artefact.type === type));
  await device.run(readFromCache('artefact', id));
  return device.select(selectArtefact, id);
}

/** Each does what a user could on that device, and says what it was. Undefined means nothing. */
export const userSteps = {
  async writeNote({ device, world, ledger, pick, text }) {
    await device.run(saveNote({ botId: pick(botsOn(device, world))?.id ?? null, text }));
    ledger.notes.add(text);
    return text;
  },

  async editNote({ device, ledger, pick, text }) {
    const note = pick(await notesOn(device));
    if (!note) return;
    await device.run(editNote(note, text));
    ledger.notes.delete(note.text);
    ledger.notes.add(text);
    return `${note.text} to ${text}`;
  },

  async deleteNote({ device, ledger, pick }) {
    const note = pick(await notesOn(device));
    if (!note) return;
    await device.run(deleteNote(note));
    ledger.notes.delete(note.text);
    return note.text;
  },

  async sitQuiz(scene) {
    const { device, ledger, pick, trueTime } = scene;
    const quiz = await openArtefact(scene, 'quiz');
    if (!quiz) return;
    const answers = quiz.payload.questions.map(() => pick([0, 1]));
    const finishedAt = new Date().toISOString();
    const sitting = { artefactId: quiz.id, answers, durationSec: 9, finishedAt };
    const { id } = await device.run(recordAttempt(sitting));
    ledger.attempts.push({ id, botId: quiz.botId, ...sitting });
    ledger.studiedAt(finishedAt, trueTime);
    return `${quiz.title} with ${answers}`;
  },

  async toggleReport(scene) {
    const { device, ledger, pick } = scene;
    const quiz = await openArtefact(scene, 'quiz');
    if (!quiz) return;
    const index = pick([0, 0, 1]);
    const stands = !device.select(selectReported, quiz.id).includes(index);
    await device.run(setReported(quiz.id, index, stands));
    const key = `${quiz.id} ${index}`;
    ledger.reports.set(key, new Map(ledger.reports.get(key)).set(device, stands));
    return `${quiz.title}, question ${index}, to ${stands}`;
  },

  async rateCard(scene) {
    const { device, ledger, pick, trueTime } = scene;
    const deck = await openArtefact(scene, 'flashcards');
    if (!deck) return;
    const rating = pick(RATINGS);
    await device.run(setDeckRatings(deck, []));
    await device.run(rateCard(deck, 0, rating));
    if (pick([true, false])) await device.run(releaseHeld());
    ledger.reviews.push({ artefactId: deck.id, part: deck.payload.cards[0].id, rating });
    ledger.studiedAt(Date.now(), trueTime);
    return `${deck.title} ${rating}`;
  },

  async reviewQuestion(scene) {
    const { device, ledger, pick, trueTime } = scene;
    const quiz = await openArtefact(scene, 'quiz');
    const queue = await dueItems(device.account.cache, '2999-01-01', 100);
    const missed = queue.filter(({ artefactId }) => artefactId === quiz?.id);
    const part = pick(missed.map(({ questionIndex }) => questionIndex).sort());
    if (part === undefined) return;
    const rating = pick(RATINGS);
    await device.run(enqueue(await device.run(draftReview(quiz, part, 'Question', rating))));
    ledger.reviews.push({ artefactId: quiz.id, part, rating });
    ledger.studiedAt(Date.now(), trueTime);
    return `${quiz.title}, question ${part}, ${rating}`;
  },

  sendMessage({ device, world, ledger, pick, text }) {
    const bot = pick(botsOn(device, world));
    if (!bot || !device.select(selectCanAsk, bot.id)) return;
    void device.start(sendMessage(bot.id, text));
    ledger.messages.push({ botId: bot.id, text });
    return `${text} to ${bot.name}`;
  },

  async retryMessage({ device, world, pick }) {
    const message = pick(await failedMessagesOn(device, world));
    if (message) void device.start(sendTurn(message));
    return message?.text;
  },

  async deleteArtefact(scene) {
    const artefact = await openArtefact(scene);
    if (!artefact) return;
    void Promise.allSettled([scene.device.start(deleteArtefact(artefact.id))]);
    scene.ledger.doomed.add(artefact.id);
    return artefact.title;
  },

  deleteBot({ device, world, ledger, pick }) {
    const bot = pick(botsOn(device, world));
    if (!bot) return;
    void Promise.allSettled([device.start(deleteBot(bot.id))]);
    ledger.doomed.add(bot.id);
    return bot.name;
  },
};
