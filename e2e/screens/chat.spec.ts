import { ALGEBRA, BIOLOGY, Student } from '@lorefinch/dev-server/scenes';
import { longPress } from '../support/actions.ts';
import { composer, send, thread } from '../support/chat.ts';
import { Hold, MISHAPS } from '../support/index.ts';
import { button, figure, menuItem } from '../support/locators.ts';
import { dialog, dismiss, enter, letTimePass, stall, text, tour } from './support/index.ts';

const OTHER_BLOCKS = `## From cells to code

\`\`\`mermaid
timeline
  1665 : Hooke names the cell
  1839 : Cell theory
  1972 : The fluid mosaic model
\`\`\`

> Percentages let you compare cylinders of different mass.

\`\`\`python
def change(before, after):  # in per cent
    return f"{100 * (after - before) / before:.1f}%"
\`\`\`

- [x] Call \`change(2.0, 2.3)\`
- [ ] Read [more on osmosis](https://en.wikipedia.org/wiki/Osmosis)`;

tour('a conversation', async ({ page, account, stack, show }) => {
  const bot = await account.createBot(BIOLOGY.bot);
  const sync = await stall(page, /\/sync/);
  await enter(page, account, `bots/${bot.id}`);
  await show('loading', button(page, 'Back'));
  sync.release();
  await show('greeting', text(page, 'AI can be wrong'));

  await send(page, 'Explain osmosis');
  await figure(page, 'H₂O').waitFor();
  await show('streak begun', text(page, 'Your streak has begun'));
  await letTimePass(page);
  await button(page, 'Open full screen').click();
  await show('diagram, full screen', button(page, 'Fit to screen'));
  await dismiss(page);
  await button(page, 'Show as text').click();
  await show('diagram as text', button(page, 'Show as diagram'));

  await longPress(thread(page).getByText('The solute stays'));
  await show('reply menu', page.getByRole('menu'));
  await dismiss(page);

  const thinking = new Hold();
  stack.model.queue({ chunks: [thinking, 'A plant cell has a **wall**, which ', new Hold()] });
  await send(page, 'Why don’t plant cells burst?');
  await show('waiting for a reply', page.getByRole('progressbar', { name: 'The bot is writing' }));
  await letTimePass(page);
  await show('a long wait', text(page, 'Still thinking'));
  thinking.release();
  await show('streaming', thread(page).getByText('A plant cell has'));
  await button(page, 'Stop').click();
  await show('stopped', text(page, 'Stopped'));
});

tour('rich replies and the menu', async ({ page, account, stack, show }) => {
  const bot = await account.createBot(ALGEBRA.bot);
  await account.chat(bot, 'How do I solve a quadratic equation?');
  await enter(page, account, `bots/${bot.id}`);
  await show('maths', figure(page, /=/).first());

  stack.model.queue({ chunks: [OTHER_BLOCKS] });
  await send(page, 'How do I work out my potato results?');
  await text(page, 'more on osmosis').waitFor();
  await button(page, 'Send').waitFor();
  await show('code, quote and tasks', button(page, 'Copy code').last());
  await show('timeline', thread(page).getByRole('heading', { name: 'From cells to code' }));

  const options = button(page, 'Options for Algebra');
  await options.click();
  await show('chat menu', page.getByRole('menu'));
  await menuItem(page, 'Change style').click();
  await show('change style', dialog(page, 'Change style'));
  await dismiss(page);

  await options.click();
  await menuItem(page, 'Search this chat').click();
  await show('search', text(page, 'Find a word'));
  await dialog(page).getByRole('searchbox').fill('quadratic');
  const result = dialog(page).getByRole('button', { name: 'How do I solve' });
  await show('search results', result);
  await result.click();
  await show('a found message', thread(page).locator('[aria-current=true]'));
});

tour('failures', async ({ page, context, account, stack, show }) => {
  const bot = await account.createBot(BIOLOGY.bot);
  stack.model.queue(MISHAPS.refuse);
  await account.chat(bot, 'Write my coursework for me');
  await enter(page, account, `bots/${bot.id}`);
  await show('refusal', page.getByRole('note'));

  stack.model.queue(MISHAPS.drop);
  await send(page, 'Explain osmosis');
  await show('model failed', text(page, 'The AI isn’t answering'));

  const building = new Hold();
  stack.model.queue({ chunks: [building, MISHAPS.invalidJson.text] }, MISHAPS.invalidJson);
  await send(page, 'Make flashcards on osmosis');
  await show('a typed request', button(page, 'Send as a message instead'));
  await button(page, 'Make flashcards').click();
  await show('building', button(page, 'Stop building'));
  building.release();
  await show('building failed', text(page, 'Couldn’t build that'));

  await context.setOffline(true);
  await send(page, 'And in salt water?');
  await show('sent offline', text(page, 'Can’t reach Lorefinch'));
  await button(page, 'Summary').click();
  await show('a request offline', text(page, 'Connect to make a new study aid'));
});

tour('the daily limit', async ({ page, account, stack, show }) => {
  const student = new Student(account, stack.clock, stack.model);
  const types = ['summary', 'steps', 'mindmap', 'flashcards', 'quiz'];
  const { limit } = await account.call('GET', '/usage');
  await student.chat(ALGEBRA, ...Array(limit - types.length - 1).fill('What comes next?'));
  for (const type of types) await student.build(BIOLOGY, type, 'Osmosis');

  await enter(page, account);
  await text(page, 'Cell Biology').click();
  await composer(page).fill('What comes next?');
  await show('one call left', text(page, '1 AI call left today'));
  await button(page, 'Send').click();
  await show('limit reached', button(page, 'See plans'));
  await button(page, 'See plans').click();
  await show('Plans, at the limit', text(page, `${limit} of ${limit}`));
});
