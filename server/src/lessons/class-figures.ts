import {
  MIN_STUDENTS_FOR_FIGURES,
  type LessonStats,
  type Question,
  type QuestionStats,
  type QuizStats,
} from '@lorefinch/core';
import type { EntityManager } from 'typeorm';

const CLASS = `
  WITH members AS NOT MATERIALIZED (
    SELECT "userId", "botId" FROM threads
    WHERE "botId" = $1 AND "joinedAt" IS NOT NULL AND "leftAt" IS NULL
  ), full_attempts AS NOT MATERIALIZED (
    SELECT * FROM members JOIN attempts USING ("userId", "botId") WHERE "questionIndexes" IS NULL
  )`;

const TOTALS = `${CLASS}
  SELECT (SELECT count(*) FROM members)::int AS students, round(avg(own))::int AS "averageScore"
  FROM (
    SELECT avg(round(100.0 * "correctBeforeReports" / cardinality(answers))) AS own
    FROM full_attempts GROUP BY "userId"
  ) averages`;

const SHARED_QUIZZES = `${CLASS}
  SELECT id AS "artefactId", title, payload -> 'questions' AS questions,
    ARRAY(
      SELECT DISTINCT ON ("userId") to_json(answers) FROM full_attempts
      WHERE "artefactId" = quiz.id ORDER BY "userId", "finishedAt", seq
    ) AS "firstAnswers",
    ARRAY(
      SELECT "questionIndex" FROM members JOIN reports USING ("userId", "botId")
      WHERE "artefactId" = quiz.id
    ) AS reported
  FROM artefacts quiz
  WHERE "botId" = $1 AND shared AND type = 'quiz' AND "replacedById" IS NULL
  ORDER BY "createdAt" DESC, id DESC`;

interface SharedQuiz extends Pick<QuizStats, 'artefactId' | 'title'> {
  questions: Question[];
  /** Each student's answers in their first attempt. */
  firstAnswers: number[][];
  /** A question's index, once for each report. */
  reported: number[];
}

const countOf = (wanted: number, values: (number | undefined)[]) =>
  values.filter((value) => value === wanted).length;

function questionFigures({ questions, firstAnswers, reported }: SharedQuiz): QuestionStats[] {
  const figures = questions.map(({ prompt, options, correctIndex }, index) => {
    const picks = firstAnswers.map((answers) => answers[index]);
    const wrong = options.map((_, option) =>
      option === correctIndex ? 0 : countOf(option, picks),
    );
    const most = Math.max(1, ...wrong);
    return {
      index,
      prompt,
      missedShare: (picks.length - countOf(correctIndex, picks)) / picks.length,
      commonWrongOption: options.find((_, option) => wrong[option] === most) ?? null,
      reports: countOf(index, reported),
    };
  });
  return figures.sort((one, other) => other.missedShare - one.missedShare);
}

function quizFigures(quiz: SharedQuiz): QuizStats {
  const students = quiz.firstAnswers.length;
  const questions = students < MIN_STUDENTS_FOR_FIGURES ? null : questionFigures(quiz);
  return { artefactId: quiz.artefactId, title: quiz.title, students, questions };
}

/** All that a teacher learns of a class. No student's id leaves the database for it. */
export async function classFigures(db: EntityManager, botId: string): Promise<LessonStats> {
  const [totals] = await db.query<[Omit<LessonStats, 'quizzes'>]>(TOTALS, [botId]);
  const quizzes = await db.query<SharedQuiz[]>(SHARED_QUIZZES, [botId]);
  return { ...totals, quizzes: quizzes.map(quizFigures) };
}
