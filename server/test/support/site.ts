import { createScratchDatabase } from '@lorefinch/dev-server/database';
import { startMailbox } from '@lorefinch/dev-server/mail';
import { Hold, startStandInModel } from '@lorefinch/dev-server/model';
import pg from 'pg';
import { afterAll, beforeEach } from 'vitest';
import {
  createLogger,
  OpenAiCompatibleModel,
  readSettings,
  SmtpMailer,
  startServer,
} from '../../src/index.ts';
import { clientOf, PASSWORD } from './client.ts';

const START = '2031-03-10T12:00:00Z';

export function manualClock(startsAt = START) {
  let time = Date.parse(startsAt);
  return {
    now: () => new Date(time),
    set: (instant) => (time = Date.parse(instant)),
    advance: ({ days = 0, minutes = 0, seconds = 0 }) =>
      (time += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000),
  };
}

/**
 * The real server for one test file, with a database, a model and a mailbox of its own. `dump` is
 * SQL that fills the database before the server first opens it.
 */
export async function startSite({ dump = '', startsAt = START, ...options } = {}) {
  const [database, model, mailbox] = await Promise.all([
    createScratchDatabase(),
    startStandInModel(),
    startMailbox(),
  ]);
  const postgres = new pg.Client(database.url);
  await postgres.connect();
  const sql = async (text, values?) => (await postgres.query(text, values)).rows;
  if (dump) await sql(dump);
  const clock = manualClock(startsAt);
  const logs = [];
  const running = new Set();

  /** Starts a server on the site's database. */
  async function addServer({ env = {}, ...overrides } = {}) {
    const settings = readSettings({
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      HOST: '127.0.0.1',
      PORT: '0',
      MODEL_BASE_URL: model.url,
      MODEL_NAME: 'stand-in',
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Lorefinch <hello@lorefinch.test>',
      ...env,
    });
    const server = await startServer({
      settings,
      clock,
      mailer: new SmtpMailer(settings.mail),
      model: new OpenAiCompatibleModel(settings.model),
      logger: createLogger('trace', { write: (line) => logs.push(JSON.parse(line)) }),
      ...overrides,
    });
    running.add(server);
    return {
      port: server.port,
      origin: `http://127.0.0.1:${server.port}`,
      close: () => running.delete(server) && server.close(),
    };
  }

  beforeEach(() => {
    clock.set(startsAt);
    model.reset();
  });
  afterAll(async () => {
    await model.close();
    await Promise.all([...running].map((server) => server.close()));
    await Promise.all([mailbox.close(), postgres.end()]);
    await database.drop();
  });

  const { origin, port } = await addServer(options);
  const visitor = clientOf(origin);

  return {
    origin,
    port,
    database,
    model,
    mailbox,
    clock,
    logs,
    visitor,
    addServer,
    signUp: visitor.signUp,
    sql,
    signIn: (email, password = PASSWORD) => visitor.post('/auth/login', { email, password }),

    async learnerWithBot(account = {}) {
      const learner = await visitor.signUp(account);
      return { learner, bot: await learner.makeBot() };
    },

    /** Gives a new thread messages "1" to "count", faster than the API could. */
    fillThread: (learner, bot, count) =>
      sql(
        `WITH made AS (
       INSERT INTO messages (id, "userId", "botId", seq, role, text, status, stopped, "createdAt")
       SELECT gen_random_uuid(), $1, $2, n, 'user', n, 'sent', false, now()
       FROM generate_series(1, $3::int) n RETURNING id, seq
     ), head AS (
       UPDATE users SET "lastChangeSeq" = "lastChangeSeq" + $3 WHERE id = $1
       RETURNING "lastChangeSeq" - $3 AS seq
     ), thread AS (UPDATE threads SET "lastSeq" = $3 WHERE "botId" = $2)
     INSERT INTO changes SELECT $1, 'messages', id, head.seq + made.seq, $2 FROM made, head`,
        [learner.id, bot.id, count],
      ),

    async mailedCode(email) {
      await visitor.post('/auth/reset', { email });
      return /\d{6}/.exec((await mailbox.nextMail(email)).text)[0];
    },

    /** A turn that has streamed "The Moon " and says "pulls." once it is told to finish. */
    async halfAnswered(learner, bot) {
      const hold = new Hold();
      model.queue({ chunks: ['The Moon ', hold, 'pulls.'] });
      const turn = await learner.stream(bot, 'Why tides?');
      await turn.next();
      return {
        ...turn,
        async finish() {
          hold.release();
          return (await turn.rest()).at(-1);
        },
      };
    },
  };
}
