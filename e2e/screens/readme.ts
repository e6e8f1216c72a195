import { inProject } from '@lorefinch/dev-server/env';
import { learnerWithHistory } from '@lorefinch/dev-server/scenes';
import { send } from '../support/chat.ts';
import { button, figure } from '../support/locators.ts';
import { enter, letTimePass, text, tour } from './support/index.ts';
import { SIZES, untilStill } from './support/looks.ts';

const STYLE = `
  main { display: flex; width: max-content; gap: 24px; padding: 36px; border-radius: 28px;
    background: linear-gradient(135deg, #7350ff, #5d3fd3) }
  img { width: 260px; border-radius: 22px; box-shadow: 0 10px 28px #17151f55 }`;

// At this height, no line of text is cut in half.
tour.use({ viewport: { ...SIZES.phone, height: 818 } });

tour('the README’s picture', async ({ page, context, stack }) => {
  const phones = [];
  const takePhone = async () => {
    await page.mouse.move(0, 0);
    await untilStill(page);
    const png = await page.screenshot();
    phones.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
  };
  const learner = await learnerWithHistory(stack);
  await enter(page, learner);
  await text(page, 'to review today').waitFor();
  await takePhone();

  await text(page, 'Cell Biology').click();
  await send(page, 'Explain osmosis');
  await text(page, '6 days in a row').waitFor();
  await figure(page, 'H₂O').last().waitFor();
  await letTimePass(page);
  await takePhone();

  const [bot] = (await learner.call('GET', '/bots')).items;
  const { items } = await learner.call('GET', `/artefacts?botId=${bot.id}`);
  const quiz = items.find(({ type, title }) => type === 'quiz' && title === 'Osmosis');
  const [first, second, third] = quiz.payload.questions.map(({ correctIndex }) => correctIndex);
  const pick = (place) =>
    button(page, /^[A-D]: /)
      .nth(place)
      .click();
  await page.goto(`quiz/${quiz.id}?timerSec=30`);
  for (const right of [first, second]) {
    await pick(right);
    await button(page, 'Next question').click();
  }
  await pick(third === 0 ? 1 : 0);
  await text(page, 'Not quite').waitFor();
  await takePhone();

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('progress');
  await button(page, /^Yesterday: \d+%$/).waitFor();
  await takePhone();

  const canvas = await context.newPage();
  await canvas.setViewportSize(SIZES.laptop);
  await canvas.setContent(`<style>${STYLE}</style><main>${phones.join('')}</main>`);
  await canvas
    .locator('main')
    .screenshot({ path: inProject('docs/lorefinch.webp'), quality: 90, omitBackground: true });
});
