import type { Artefact, Question } from '@lorefinch/core';
import type { UserWrite } from '../changes/change-feed.service.ts';
import { ArtefactEntity, payloadColumns, toArtefact } from '../entities/artefact.entity.ts';
import { MessageEntity } from '../entities/message.entity.ts';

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
  { db, changed }: UserWrite,
  messageId: string,
): Promise<Artefact<'quiz'> | undefined> {
  const reply = await db.findOneBy(MessageEntity, { replyToId: messageId });
  // Read without the access check, since its maker may have left the lesson meanwhile.
  const stored =
    reply?.artefactId && (await db.findOneBy(ArtefactEntity, { id: reply.artefactId }));
  const quiz = stored ? toArtefact(stored) : undefined;
  if (quiz?.type !== 'quiz') return undefined;
  await db.update(ArtefactEntity, { id: quiz.id }, { building: false });
  changed('artefacts', quiz.id, quiz.botId);
  return { ...quiz, building: false };
}
