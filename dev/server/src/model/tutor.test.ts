import { readFileSync } from 'node:fs';
import { BOT_STYLES, parseDiagram } from '@lorefinch/core';
import { expect, it } from 'vitest';
import { inProject } from '../env/index.ts';
import { improvise } from './tutor.ts';

const { openers, followUps } = JSON.parse(
  readFileSync(inProject('app/src/i18n/locales/en/chat.json'), 'utf8'),
);

function chatWith(subject, style) {
  const messages = [];
  return (content) => {
    messages.push({ role: 'user', content });
    const { text } = improvise({
      system: `Subject: ${subject}\nTeaching style: ${style}`,
      messages,
    });
    messages.push({ role: 'assistant', content: text });
    return text;
  };
}

it.each(['Algebra', 'Biology', 'Economics'])(
  'answers every chip in %s, with diagrams that parse',
  (subject) => {
    const replies = BOT_STYLES.flatMap((style) =>
      [openers[style], followUps[style]].flatMap(Object.values).map(chatWith(subject, style)),
    ).join('\n');
    const diagrams = [...replies.matchAll(/```mermaid\n([^`]*)/g)].map(([, source]) =>
      parseDiagram(source),
    );

    expect(replies).not.toContain('stand-in');
    expect(diagrams.length).toBeGreaterThan(1);
    expect(diagrams).not.toContain(undefined);
  },
);

it('hints twice before it tells, and moves on after a right answer', () => {
  const say = chatWith('Biology', 'quiz');

  expect(say('Explain osmosis')).toMatch(/^[^?]*raisin[^?]*\?$/);
  expect(say('It shrinks')).toMatch(/^Not quite.*Hint[^]*raisin/);
  expect(say('Give me a hint')).toContain('balloon');
  expect(say('It melts')).toMatch(/It swells[^]*gain water or lose it\?$/);
  expect(say('It loses water')).toMatch(/Right[^]*Which structure saves it\?$/);
});
