import { artefactLine, WORDLESS_REFUSAL } from '@lorefinch/core';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { CATALOGUES } from './catalogues';
import { pickLanguage, regionalLocale } from './languages';
import { messageText, refusalText } from './serverLines';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const entriesOf = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => entriesOf(child, [...path, key]));

const textsOf = async (language) => Object.fromEntries(entriesOf(await CATALOGUES[language]()));

/** A form for none or one may spell its number out. */
const placeholdersOf = (key, text) =>
  (text.match(/{{.*?}}/g) ?? [])
    .filter((name) => !(/_(zero|one)$/.test(key) && name.startsWith('{{count')))
    .sort();

const english = await textsOf('en');

describe.each(Object.keys(CATALOGUES))('the %s catalogue', async (language) => {
  const texts = await textsOf(language);

  it('has every key, in each plural form of its language, and no others', () => {
    const rules = new Intl.PluralRules(language);
    // Portuguese rules count zero as singular, but people say "0 dias".
    const zero = rules.select(0) === 'one' ? ['zero'] : [];
    const forms = [...zero, ...rules.resolvedOptions().pluralCategories];
    const keys = Object.keys(english).flatMap((key) => [
      key,
      ...forms.map((form) => key.replace(/_other$/, `_${form}`)),
    ]);
    expect(Object.keys(texts).sort()).toEqual([...new Set(keys)].sort());
  });

  it('has the placeholders of the English, and no empty text', () => {
    for (const [key, text] of Object.entries(texts)) {
      const original = english[key] ?? english[key.replace(PLURAL_FORM, '_other')];
      expect(placeholdersOf(key, text), key).toEqual(placeholdersOf(key, original));
      expect(text, key).not.toBe('');
    }
  });
});

it.each([
  ['system', ['pt-BR', 'en-US'], 'pt-BR'],
  ['system', ['es-AR', 'pt-PT', 'en-US'], 'pt-PT'],
  ['system', ['ja-JP'], 'en'],
  ['en', ['pt-BR', 'en-GB'], 'en-GB'],
  ['pt', ['en-GB'], 'pt'],
])('turns the choice %s on a device with %j into %s', (choice, tags, locale) => {
  const device = tags.map((languageTag) => ({ languageTag }));
  expect(regionalLocale(pickLanguage(choice, device), device)).toBe(locale);
});

describe('in Portuguese', async () => {
  const resources = { pt: { translation: await CATALOGUES.pt() } };
  const t = await createInstance().init({ lng: 'pt-BR', resources });

  it.each([
    [0, '0 caracteres'],
    [1, '1 caractere'],
    [12_500, '12.500 caracteres'],
    [1_000_000, '1.000.000 de caracteres'],
  ])('counts %i', (count, text) => {
    expect(t('sources.characters', { count })).toBe(text);
  });

  it('words the server’s own lines, and leaves other people’s alone', () => {
    const text = artefactLine('mindmap', 'Osmose');
    expect(messageText({ role: 'bot', text }, t)).toBe('Mapa mental: Osmose');
    expect(messageText({ role: 'user', text }, t)).toBe(text);
    expect(refusalText(WORDLESS_REFUSAL, t)).toBe(
      'O modelo de IA não pode ajudar com esse pedido.',
    );
    expect(refusalText('Não posso.', t)).toBe('Não posso.');
  });
});
