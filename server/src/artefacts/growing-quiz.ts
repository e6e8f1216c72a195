import type { Artefact, Question } from '@lorefinch/core';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { MessageEntity } from '../messages/message.entity.ts';
import { findArtefact } from './access.ts';
import { ArtefactEntity, payloadColumns } from './artefact.entity.ts';

/** False if the quiz has been deleted meanwhile. */
export async function storeQuestions(
  { db, changed }: UserWrite,
  { id, botId }: Pick<Artefact, 'id' | 'botId'>,
  questions: Question[],
): Promise<boolean> {
  const { affected } = await db.update(
    ArtefactEntity,
    { id, building: true },
    payloadColumns({ questions }),
  );
  changed('artefacts', id, botId);
  return affected === 1;
}

/** Ends the building of the quiz that answers a message, if there is one, and returns it. */
export async function finishQuiz(
  { db, user, changed }: UserWrite,
  messageId: string,
): Promise<Artefact<'quiz'> | undefined> {
  const reply = await db.findOneBy(MessageEntity, { replyToId: messageId });
  const quiz = reply?.artefactId ? await findArtefact(db, user.id, reply.artefactId) : undefined;
  if (quiz?.type !== 'quiz') return undefined;
  await db.update(ArtefactEntity, { id: quiz.id }, { building: false });
  changed('artefacts', quiz.id, quiz.botId);
  return { ...quiz, building: false };
}
