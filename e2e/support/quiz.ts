import { QUESTION_COUNT } from '@lorefinch/core';
import { expect, type Page } from '@playwright/test';
import { question } from './artefacts.ts';
import { button, field, heading, radio } from './locators.ts';

export const PLANT_QUIZ = {
  title: 'Plant parts',
  questions: [
    question('Which tissue carries water up a stem?', ['Xylem', 'Phloem', 'Cortex', 'Pith']),
    question('What gas do leaves give off by day?', ['Oxygen', 'Methane', 'Argon', 'Helium']),
    question('Where is pollen made?', ['Anther', 'Stigma', 'Sepal', 'Ovary']),
    question('How does a potato store its food?', ['Starch', 'Protein', 'Resin', 'Nectar']),
    question('What opens and closes a stoma?', ['Guard cells', 'Root hairs', 'Bark', 'Buds']),
  ],
};

export const option = (page: Page, text: string) => button(page, new RegExp(`^[A-D]: ${text}`));

/** Picks an option and moves on. */
export async function answer(page: Page, text: string) {
  await option(page, text).click();
  await button(page, /Next question|See result/).click();
}

/** In the quiz's setup, goes from the usual number of questions to five, with 30 s for each. */
export async function chooseFiveTimedQuestions(page: Page) {
  for (let count = QUESTION_COUNT.usual - 1; count >= 5; count -= 1) {
    await button(page, 'Questions: decrease').click();
    await expect(page.getByRole('group', { name: 'Questions' })).toContainText(String(count));
  }
  await radio(page, 'Timed').click();
  await expect(page.getByRole('group', { name: 'Per question' })).toContainText('30');
}

/** Leads from an open chat to the first question. */
export async function startTimedQuiz(page: Page) {
  await button(page, 'Quiz').click();
  await field(page, 'Topic').fill(PLANT_QUIZ.title);
  await chooseFiveTimedQuestions(page);
  await button(page, 'Start quiz').click();
  await heading(page, 'Question 1 of 5').waitFor();
}
