import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { holdStreams } from './support/network';
import {
  eventually,
  field,
  find,
  goBack,
  launch,
  see,
  tap,
  topDialog,
  type,
} from './support/phone';
import { system } from './support/system';
import { clearance, nativeViews } from './support/views';

const { top, bottom } = system.insets;

test('a new learner signs up, makes a bot, chats and takes a note', async () => {
  await launch();
  await tap('Forgot password?');
  await eventually(() => expect(system.hideSplash).toHaveBeenCalled());
  await see('Let’s get you back in');
  await goBack();
  await tap('Create account', 'radio');
  await type('E-mail', `${randomUUID()}@lorefinch.test`);
  await type('Password', 'guard cells and stomata');
  await tap('Create account');
  await tap(/I’m learning/, 'radio');
  await tap('Continue');

  expect(clearance(await find('tab', 'Home'), 'Bottom')).toBeGreaterThanOrEqual(bottom);
  await tap('Create your first study bot');
  await type('Name', 'Plants');
  await type('Subject', 'Biology');
  await tap(/Visual/, 'radio');
  await goBack();
  await see('Discard your changes?');
  await tap('Keep editing');
  await tap('Create and start chatting');

  const endReply = holdStreams();
  await type('Message', 'Explain osmosis');
  expect(clearance(await find('heading', 'Plants'), 'Top')).toBeGreaterThanOrEqual(top);
  expect(clearance(await field('Message'), 'Bottom')).toBeGreaterThanOrEqual(bottom);
  await tap('Send');
  await see(/is water crossing a membrane/);
  await find('button', 'Stop');
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
  await field('Message', (input) => expect(input).toHaveProp('defaultValue', ''));
  endReply();

  await tap('Read aloud');
  await eventually(() => expect(system.speak.mock.calls[0][1]).toMatch(/^Osmosis is water/));
  await find('img', /H₂O|H2O/);
  expect(nativeViews(({ type }) => type === 'RNSVGPath')).not.toHaveLength(0);
  await tap('Open full screen');
  await find('img', /^Diagram: .*Dilute/);
  await tap('Zoom in');
  await goBack();

  await type('Message', 'And in roots? /hang');
  await tap('Send');
  await tap('Stop');
  await type('Message', 'And in leaves?');
  await find('button', 'Send');
  await see('And in roots? /hang');

  await tap('Notes');
  await type('Write a note', 'Water follows solute');
  await goBack();
  await eventually(() => expect(topDialog()).toBeUndefined());
  await tap('Notes');
  expect(await field('Write a note')).toHaveDisplayValue('Water follows solute');
  await tap('Save note');
  await tap('Note options');
  await tap('Edit', 'menuitem');
  await type('Note', 'Water follows the solute');
  await tap('Save note');
  await see('Notes · Plants');
  await goBack();
  await field('Message');
  await goBack();
  await tap('Notes', 'tab');
  await see('Water follows the solute');
});
