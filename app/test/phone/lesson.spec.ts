import { File, Paths } from 'expo-file-system';
import {
  eventually,
  find,
  goBack,
  launch,
  newAccount,
  openLink,
  see,
  signIn,
  signOut,
  tap,
  type,
} from './support/phone';
import { system } from './support/system';

test('a teacher builds a lesson from a file, and its link brings a student in', async () => {
  const [teacher, student] = await Promise.all([newAccount({ role: 'teacher' }), newAccount()]);
  const bot = await teacher.createBot({ name: 'Rivers' });
  const options = ['Outer bank', 'Inner bank', 'Source', 'Mouth'];
  const question = {
    prompt: 'Where is it fastest?',
    options,
    correctIndex: 0,
    explanation: 'It is deepest there.',
  };
  const quiz = await teacher.call('POST', '/artefacts', {
    botId: bot.id,
    type: 'quiz',
    title: 'Bends',
    payload: { questions: [question] },
  });
  const name = 'Erosão, week 3.txt';
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.txt');
  copy.create({ intermediates: true });
  copy.write('A meander erodes its outer bank.');
  system.pickFiles.mockResolvedValue({ assets: [{ uri: copy.uri, name, size: copy.size }] });

  system.link = `lorefinch://editor/${bot.id}`;
  await launch();
  await signIn(teacher);
  await tap('Paste text');
  await type('Text', 'Oxbow lakes');
  await goBack();
  await see('Discard this text?');
  await tap('Discard');
  await tap('Choose files');
  await tap(`Options for ${name}`);
  await tap('See what was read', 'menuitem');
  await see(/A meander erodes its outer bank/);
  await goBack();

  await openLink(`lorefinch://quiz/${quiz.id}/edit`);
  await find('button', 'Add question');
  await openLink(`lorefinch://bots/${bot.id}/lesson`);
  await tap('Publish');
  await tap('QR code');
  await find('img', 'QR code of the join link');
  await goBack();
  await find('button', 'Unpublish');
  await openLink('lorefinch://settings');
  await signOut();
  await eventually(() => expect(copy.exists).toBe(false));

  // The teacher's last link is not the student's.
  await signIn(student);
  await see('Create your first study bot');
  const { joinCode } = await teacher.call('GET', `/bots/${bot.id}`);
  await teacher.call('POST', `/artefacts/${quiz.id}/share`);
  await openLink(`lorefinch://join/${joinCode}`);
  await tap('Join lesson');
  await see('Bends');
  expect(await teacher.call('GET', `/bots/${bot.id}/stats`)).toMatchObject({ students: 1 });
});
