import {
  QUIZ_OPTIONS,
  type Artefact,
  type ArtefactType,
  type Bot,
  type ChatReply,
  type Message,
  type Page,
  type ReviewDetail,
  type ReviewInput,
} from '@lorefinch/core';
import { reviewItemId } from '@lorefinch/core/schedule';
import { turnOf, type Account } from '../client/account.ts';
import { questionBank } from '../model/artefacts.ts';
import type { StandInModel } from '../model/index.ts';
import type { MovableClock } from '../stack/movable-clock.ts';
import type { Subject } from './subjects.ts';

const READING_MS = 90_000;
const SECONDS_PER = { question: 17, miss: 11 };
const FORGETS_ONE_IN = 6;

const REQUESTS: Record<ArtefactType, string> = {
  quiz: 'Quiz me on',
  summary: 'Summarise',
  flashcards: 'Make flashcards on',
  mindmap: 'Draw a mind map of',
  steps: 'Take me step by step through',
};

const wordingOf = ({ question, card }: ReviewDetail) => question?.prompt ?? card?.front ?? '';

/** Studies through the API, and moves the clock on by the time that each thing would take. */
export class Student {
  private readonly bots = new Map<Subject, Bot>();
  private readonly quizzes = new Map<string, Artefact<'quiz'>>();

  constructor(
    private readonly account: Account,
    private readonly clock: MovableClock,
    private readonly model: StandInModel,
  ) {}

  async chat(subject: Subject, ...texts: string[]) {
    for (const text of texts) await this.send(subject, text);
  }

  async keepReply(subject: Subject, text: string) {
    const { reply } = await this.send(subject, text);
    await this.note(subject, reply.text, reply);
  }

  async note(subject: Subject, text: string, source?: Message) {
    const bot = await this.botFor(subject);
    await this.account.call('POST', '/notes', { botId: bot.id, messageId: source?.id, text });
  }

  async build<Type extends ArtefactType>(
    subject: Subject,
    artefactType: Type,
    topic: string,
    questionCount?: number,
  ) {
    const text = `${REQUESTS[artefactType]} ${topic.toLowerCase()}`;
    const { artefact } = await this.send(subject, text, { artefactType, topic, questionCount });
    return artefact as Artefact<Type>;
  }

  /** Takes the topic's quiz, which is built the first time. */
  async sit(subject: Subject, topic: string, { wrong }: { wrong: number }) {
    const quiz = this.quizzes.get(topic) ?? (await this.buildQuiz(subject, topic));
    const { questions } = quiz.payload;
    const answers = questions.map(({ correctIndex }, index) =>
      index < questions.length - wrong ? correctIndex : (correctIndex + 1) % QUIZ_OPTIONS,
    );
    const durationSec = questions.length * SECONDS_PER.question + wrong * SECONDS_PER.miss;
    this.clock.advance(durationSec * 1000);
    await this.account.call('POST', '/attempts', {
      artefactId: quiz.id,
      answers,
      durationSec,
      finishedAt: this.clock.now(),
    });
  }

  async learnCards(subject: Subject, topic: string) {
    const deck = await this.build(subject, 'flashcards', topic);
    await this.rate(
      deck.payload.cards.map(({ id }) => ({
        itemId: reviewItemId(deck.id, id),
        artefactId: deck.id,
      })),
    );
  }

  async review() {
    const { items } = await this.account.call<Page<ReviewDetail>>('GET', '/reviews/due');
    // The server's order rests on random ids, which would make each month come out differently.
    items.sort((a, b) => wordingOf(a).localeCompare(wordingOf(b), 'en'));
    await this.rate(items.map(({ id }) => ({ itemId: id })));
  }

  private async rate(items: Pick<ReviewInput, 'itemId' | 'artefactId'>[]) {
    for (const [index, item] of items.entries()) {
      const rating = (index + 1) % FORGETS_ONE_IN === 0 ? 'again' : 'knew';
      await this.account.call('POST', '/reviews', {
        ...item,
        rating,
        reviewedAt: this.clock.now(),
      });
    }
  }

  private async buildQuiz(subject: Subject, topic: string) {
    const questions = questionBank(subject.folder).filter((_, place) =>
      subject.quizzes[topic]?.includes(place),
    );
    this.model.queue({ chunks: [JSON.stringify({ title: topic, questions })] });
    const quiz = await this.build(subject, 'quiz', topic, questions.length);
    this.quizzes.set(topic, quiz);
    return quiz;
  }

  private async send(subject: Subject, text: string, request?: object) {
    const bot = await this.botFor(subject);
    this.clock.advance(READING_MS);
    return this.account.call<ChatReply>('POST', `/bots/${bot.id}/chat`, {
      ...turnOf(text),
      ...request,
    });
  }

  private async botFor(subject: Subject) {
    const known = this.bots.get(subject);
    if (known) return known;
    const bot = await this.account.createBot(subject.bot);
    await this.account.call('PUT', `/bots/${bot.id}/memory`, { memorySummary: subject.memory });
    this.bots.set(subject, bot);
    return bot;
  }
}
