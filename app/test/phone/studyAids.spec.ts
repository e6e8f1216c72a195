import { File } from 'expo-file-system';
import { Share } from 'react-native';
import {
  eventually,
  field,
  find,
  goBack,
  launch,
  newAccount,
  openLink,
  see,
  signIn,
  tap,
  type,
} from './support/phone';
import { system } from './support/system';

async function sharedFile(mimeType) {
  await eventually(() => expect(system.shareFile.mock.lastCall[1]).toEqual({ mimeType }));
  return new File(system.shareFile.mock.lastCall[0]);
}

test('a learner uses each study aid, shares them and sees the progress', async () => {
  const account = await newAccount();
  const bot = await account.createBot({ name: 'Gases' });
  const make = (type, title, payload) =>
    account.call('POST', '/artefacts', { botId: bot.id, type, title, payload });
  const options = ['It halves', 'It doubles', 'It stays', 'It triples'];
  const question = {
    prompt: 'Double $p$. And $V$?',
    options,
    correctIndex: 0,
    explanation: '$pV$ is fixed.',
  };
  await make('quiz', 'Boyle’s law', { questions: [question] });
  await make('flashcards', 'Units', { cards: [{ front: 'Of pressure', back: 'The pascal' }] });
  await make('mindmap', 'Leis dos gases: p/V', {
    root: { label: 'Gas laws', children: [{ label: '$pV = nRT$', children: [] }] },
  });
  await make('summary', 'Ideal gases', { text: 'Their particles **never** attract.' });
  await make('steps', 'Finding moles', {
    steps: [
      { title: 'Use kelvin', text: 'Add 273.' },
      { title: 'Divide', text: '$n = pV/RT$' },
    ],
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await launch();
  await signIn(account);
  await tap('Gases');
  await tap('Library');

  await tap('Boyle’s law');
  await tap(/It doubles/);
  await see('Not quite');
  await eventually(() => expect(system.vibrate).toHaveBeenLastCalledWith('error'));
  await tap('See result');
  await see('One to go back to');
  await goBack();

  await tap('Units');
  await tap('Deck options');
  await tap('Export for Anki', 'menuitem');
  expect((await sharedFile('text/plain')).textSync()).toContain('The pascal');
  await tap('Deck options');
  await tap('Edit cards', 'menuitem');
  await type('Front', 'Of volume');
  await goBack();
  await tap('Discard');
  await tap('Tap to flip');
  await see('The pascal');
  await tap('Knew it');
  await see('Deck complete');
  await goBack();

  await tap('Leis dos gases: p/V');
  await tap('Share as an image');
  const picture = await sharedFile('image/png');
  expect(decodeURI(picture.uri)).toMatch(/\/Leis dos gases p V\.png$/);
  expect(picture.textSync()).toBe('the captured picture');
  await goBack();

  await tap('Ideal gases');
  await tap('Share');
  await eventually(() => expect(share.mock.lastCall[0].message).toContain('attract'));
  await goBack();

  await tap('Finding moles');
  await tap('Show all');
  await see('Divide');
  await goBack();

  await see('What this bot remembers');
  await goBack();
  await tap('Quiz');
  await type('Topic', 'Osmosis');
  await tap('Start quiz');
  await find('button', /^D: /);
  await goBack();
  await field('Message');
  await goBack();

  await tap('Progress', 'tab');
  await see('Scores, last 30 days');
  await tap(/^Gases: /);
  await see('Past attempts');
  await openLink('lorefinch://review');
  await see(/^Daily review$|^Review · /);
});
