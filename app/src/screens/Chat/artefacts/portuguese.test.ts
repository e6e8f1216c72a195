import { expect, it } from 'vitest';
import { ask, cues } from '@/i18n/locales/pt/artefacts.json';
import { readRequest } from './readRequest';
import { topicOfMessage } from './topic';

it.each([
  ['faz flashcards disso', 'flashcards', undefined],
  ['Você pode fazer um resumo da Guerra Fria, por favor?', 'summary', 'Guerra Fria'],
  ['resume isso pra mim', 'summary', undefined],
  ['me testa em frações', 'quiz', 'Frações'],
  ['quero um quiz rápido sobre ácidos', 'quiz', 'Ácidos'],
  ['faz aí um mapa mental dessa matéria', 'mindmap', undefined],
  ['transforma isso em flashcards', 'flashcards', undefined],
  ['me mostra como somar frações passo a passo', 'steps', 'Como somar frações'],
])('reads “%s” as a request', (text, artefactType, topic) => {
  expect(readRequest(text, cues)).toEqual({ artefactType, topic });
});

it('reads a number of questions that follows the name', () => {
  expect(readRequest('cria um quiz de 7 questões difíceis sobre marés', cues)).toEqual({
    artefactType: 'quiz',
    topic: 'Marés',
    questionCount: 7,
  });
});

it.each(Object.entries(ask))(
  'reads the message that the %s chip sends',
  (artefactType, { message }) => {
    const text = message.replace('{{topic}}', 'Osmose');
    expect(readRequest(text, cues)).toEqual({ artefactType, topic: 'Osmose' });
  },
);

it.each([
  'O que é um mapa mental?',
  'faz sentido',
  'Simulado de sexta, o que eu estudo?',
  'não quero flashcards',
  'me explica osmose',
])('leaves “%s” as a message', (text) => {
  expect(readRequest(text, cues)).toBeUndefined();
});

it.each([
  ['me explica osmose', 'Osmose'],
  ['Oi, o que é mitose?', 'Mitose'],
  ['como vacinas funcionam?', 'Vacinas'],
  ['me fala mais sobre feudalismo', 'Feudalismo'],
  ['não entendi logaritmo', 'Logaritmo'],
  ['não entendi nada', undefined],
  ['me explica isso de novo', undefined],
  ['por quê?', undefined],
  ['e se a água for salgada?', undefined],
  ['valeu!', undefined],
  ['Minha prova é amanhã. O que é inércia?', 'Inércia'],
  ['sou do terceiro ano', undefined],
])('finds the topic of “%s”', (text, topic) => {
  expect(topicOfMessage(text, cues)).toBe(topic);
});
