import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clip, isLongerThan, lengthOf } from './length.ts';
import { matchesSearch } from './search.ts';

describe('length', () => {
  it('counts and cuts characters as people see them', () => {
    const characters = fc.array(fc.constantFrom('a', 'e\u0301', '👨‍👩‍👧‍👦', '木', '🇧🇷', 'कि'));
    fc.assert(
      fc.property(characters, fc.nat(12), (parts, max) => {
        expect(clip(parts.join(''), max)).toBe(parts.slice(0, max).join(''));
        expect(lengthOf(parts.join(''))).toBe(parts.length);
        expect(isLongerThan(parts.join(''), max)).toBe(parts.length > max);
      }),
    );
  });

  it('does not take a pile of accents for one character', () => {
    expect(isLongerThan(`a${'\u0301'.repeat(5000)}`, 60)).toBe(true);
  });
});

describe('search', () => {
  it.each([
    ['Árbol de ÓSMOSIS', 'osmosis arbol'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['ΌΣΜΩΣΗΣ', 'οσμωσης'],
    ['水通过渗透进入细胞', '渗透'],
    ['كَتَبَ', 'كتب'],
    ['diﬀusion of CO₂', 'diffusion co2'],
    ['don’t', "don't"],
  ])('finds %s by %s', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it.each([
    ['がっこう', 'かっこう'],
    ['학교', '하'],
    ['osmosis', 'osmosis cell'],
  ])('does not find %s by %s', (text, query) => {
    expect(matchesSearch(text, query)).toBe(false);
  });
});
