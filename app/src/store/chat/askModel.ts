import type { Artefact, ChatAnswer, Question } from '@lorefinch/core';
import { selectArtefact } from '../artefacts/artefactsSlice';
import { commitOrShow } from '../commit';
import type { Account, AsyncThunk } from '../context';
import { selectUser } from '../session/sessionSlice';
import { quizBegan, replyGrew, selectLiveTurn, type LiveTurn } from './repliesSlice';

const growQuiz =
  (account: Account, turn: LiveTurn, id: string, questions: Question[]): AsyncThunk =>
  async (dispatch, getState) => {
    const { botId, request, createdAt } = turn;
    const user = selectUser(getState());
    if (!request || !user) return;
    const held = selectArtefact(getState(), id);
    const wasDeleted = !held && selectLiveTurn(getState(), botId)?.artefactId === id;
    if (wasDeleted) return;
    const quiz: Artefact = {
      id,
      botId,
      userId: user.id,
      title: request.topic,
      topic: request.topic,
      building: true,
      shared: false,
      replacedById: null,
      questionCount: request.questionCount ?? null,
      createdAt,
      ...held,
      type: 'quiz',
      payload: { questions },
    };
    // A sync may have brought the finished quiz ahead of the stream.
    if (quiz.building) await dispatch(commitOrShow(account, { changed: { artefacts: [quiz] } }));
    if (questions.length === 1) dispatch(quizBegan({ botId, artefactId: id }));
  };

/** Posts a turn, and shows its words or questions as they come. */
export const askModel =
  (account: Account, turn: LiveTurn, stop: AbortSignal): AsyncThunk<ChatAnswer> =>
  (dispatch, getState) => {
    const { id, botId, text, replaces } = turn;
    const request = {
      ...turn.request,
      messages: [{ id, role: 'user' as const, text }],
      regenerate: replaces !== undefined,
    };
    const questions: Question[] = [];
    let growing: Promise<void> | undefined;

    return account.api.chat
      .ask(botId, request, stop, ({ event, data }) => {
        if (event === 'question') {
          questions.push(data.question);
          growing = dispatch(growQuiz(account, turn, data.artefactId, [...questions]));
          return;
        }
        const isFirst = !selectLiveTurn(getState(), botId)?.replyText;
        dispatch(replyGrew({ botId, text: data.text }, isFirst));
      })
      .finally(() => growing);
  };
