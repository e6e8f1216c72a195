import {
  averageScoreOf,
  daysEnding,
  IMPROVEMENT_SCORES,
  PROGRESS_DAYS,
  quizFiguresOf,
  rankTopics,
  shiftDay,
  type Attempt,
  type Day,
  type QuizFigures,
  type ScoreTotal,
  type Topic,
} from '@lorefinch/core';
import { createSelector } from '@reduxjs/toolkit';
import { progressQueries, type ProgressQueries } from '@/services/cache/progressQueries';
import { attempts, selectAttempts } from '../attempts/attemptsSlice';
import { bots } from '../bots/botsSlice';
import { signedInAccount, type AsyncThunk } from '../context';
import { selectWaiting } from '../outbox/outboxSlice';
import { readFromCache } from '../readings/readFromCache';
import { selectToday } from '../usage/usageSlice';

export interface Scores extends QuizFigures {
  /** How many more scores it takes to tell an improvement. */
  scoresNeeded: number;
  days: { date: Day; averageScore: number | null }[];
}

export type BotAverage = Omit<QuizFigures, 'improvement'> & { botId: string };

/** A new value whenever the figures may have changed. */
export const selectScoreSources = createSelector(
  [attempts.selectEntities, selectWaiting, bots.selectTotal, selectToday],
  (...sources) => sources,
);

const queriesWithOutbox =
  (botId?: string): AsyncThunk<ProgressQueries> =>
  async (dispatch, getState, context) => {
    const { cache } = signedInAccount(context);
    const changes = selectWaiting(getState()).map(({ change }) => change);
    const unsent = changes.flatMap((change) => ('attempt' in change ? change.attempt.id : []));
    const regraded = new Set(
      changes.flatMap((change) => ('report' in change ? change.report.artefactId : [])),
    );
    for (const id of regraded) await dispatch(readFromCache('artefact', id));
    const unsettled = selectAttempts(getState()).filter(
      ({ id, artefactId }) => unsent.includes(id) || (artefactId && regraded.has(artefactId)),
    );
    return progressQueries(cache, unsettled, botId);
  };

async function scoresOf(queries: ProgressQueries, totals: ScoreTotal[], today: Day) {
  const latest = await queries.latestScores(IMPROVEMENT_SCORES);
  const dayTotals = await queries.totalsBy('day', shiftDay(today, 1 - PROGRESS_DAYS));
  return {
    ...quizFiguresOf(totals, latest),
    scoresNeeded: IMPROVEMENT_SCORES - latest.length,
    days: daysEnding(today, PROGRESS_DAYS).map((date) => ({
      date,
      averageScore: averageScoreOf(dayTotals.filter(({ day }) => day === date)),
    })),
  };
}

export const readProgress =
  (): AsyncThunk<Scores & { bots: BotAverage[] }> => async (dispatch, getState) => {
    const queries = await dispatch(queriesWithOutbox());
    const totals = await queries.totalsBy('botId');
    const totalOf = new Map(totals.map((total) => [total.botId, total]));
    const inHomesOrder = bots.selectAll(getState()).flatMap(({ id }) => totalOf.get(id) ?? []);
    return {
      ...(await scoresOf(queries, totals, selectToday(getState()))),
      bots: inHomesOrder.map((total) => ({
        botId: total.botId,
        quizzesTaken: total.taken,
        averageScore: averageScoreOf([total]),
      })),
    };
  };

export const readBotProgress =
  (botId: string): AsyncThunk<Scores & { topics: Topic[] }> =>
  async (dispatch, getState) => {
    const queries = await dispatch(queriesWithOutbox(botId));
    const totals = await queries.totalsBy('topic');
    const scores = await scoresOf(queries, totals, selectToday(getState()));
    return { ...scores, topics: rankTopics(totals) };
  };

/** Newest first, with "Retry missed" among them. */
export const readPastAttempts =
  (botId: string, limit: number): AsyncThunk<Attempt[]> =>
  async (dispatch) =>
    (await dispatch(queriesWithOutbox(botId))).latestAttempts(limit);

/** The mean of the bot's full attempts that finished before `time`. Null if none has a score. */
export const readAverageBefore =
  (botId: string, time: string): AsyncThunk<number | null> =>
  async (dispatch) => {
    const queries = await dispatch(queriesWithOutbox(botId));
    return averageScoreOf(await queries.totalsBefore(time));
  };
