import type { Question } from '@lorefinch/core';
import { placeOf, usesLetter } from './labels.ts';
import { asRead } from './notation.ts';
import { AND, ANSWER, anyOf, END, IS, OPTION, ORDINALS, START, VERDICT } from './vocabulary.ts';

const QUANTITY = anyOf(`all none both neither either any each tod[ao]s ningun[ao] amb[ao]s nenhuma?
  tou(?:s|t|tes) aucune? tutt[eio] nessun[ao] entramb[ei] alles? keine?[rs]? nichts beides? sowohl weder
  geen wszystk~ żadn~ hepsi hiçbiri semua~ tidak_ada tất_cả вс[её] усі ни_од~ ничего нет оба жодн~ جميع كل
  لا_شيء सभी कोई_नहीं 都 均 皆 全部? すべて 全て いずれ どれ 両方 모두 없음`);

const THE_OTHERS = anyOf(`above below these those them others previous preceding foregoing listed
  mentioned anterior~ est[ao]s ell[ao]s arriba demás acima dest[ao]s ci-dessus ces précéd~ précède precedent~
  sopra quest[ei] oben obig~ (?:oben|vor)?genannt~ davon diese~ bovenstaand~ powyższ~ yukarıdaki\\p{L}*
  di_atas trên (?:выше)?(?:перечисленн|указанн)~ выше перелічен~ سبق ذكر उपरोक्त उपर्युक्त इनमें 以上 上述 上記 これら 위의?`);

const FILLER =
  anyOf(`of the only not other two three apply statements? de las? los das? dos as os les
  des deux ce qui le delle dei di quell[ei] der die das als auch van het z các ý из ما مما में से की 的 不 对 對
  非 说法 の で も ない 다`);

/** These point at the others even with a word of subject matter after them. */
const POINTING_OPENING =
  /^\**(?:(?:all|none|both|neither|any|some|two|more than one) of (?:the above|these(?: \w+)?\W*$)|(?:tod|ningun|nenhum)[a-z ]{1,9} anteriores|(?:以上|上述).{0,4}[都均皆])/i;

const KINDS = {
  others: THE_OTHERS,
  noun: `${OPTION}|${ANSWER}`,
  quantity: QUANTITY,
  verdict: VERDICT,
  ordinal: ORDINALS.join('|'),
};
const WORD = new RegExp(
  [
    ...Object.entries(KINDS).map(([kind, words]) => `(?<${kind}>${words})`),
    String.raw`(?<letter>[A-Za-dА-Га-г1-4①-④])`,
    FILLER,
    AND,
    IS,
  ]
    // A word ends at the edge of a spaced script, on whichever side that lies.
    .map((words) => `${words}(?:${END}|${START})`)
    .join('|'),
  'gu',
);

/** Sorts the words of an option that has no subject matter of its own. Any other gives nothing. */
function wordsOf(option: string) {
  const text = asRead(option).replace(/\p{Lu}\p{L}+/gu, (word) => word.toLowerCase());
  if (/[^\s,.;!&()*、。]/.test(text.replace(WORD, ''))) return undefined;
  const matches = [...text.matchAll(WORD)];
  return (kind: keyof typeof KINDS | 'letter') =>
    matches.flatMap(({ groups }) => groups?.[kind] ?? []);
}

/** Whether an option, such as "all of the above" or "both A and C", only points at the others. */
export function hasPointingOption({ prompt, options }: Question): boolean {
  if (options.some((option) => POINTING_OPENING.test(option))) return true;
  const suspects = options.flatMap((option) => wordsOf(option) ?? []);
  // Blood groups, bases and musical notes really are letters.
  const isAboutLetters = suspects.filter((words) => words('letter').length > 0).length > 2;

  return suspects.some((words) => {
    const has = (kind: keyof typeof KINDS) => words(kind).length > 0;
    const letters = words('letter');
    if (letters.length === 0) {
      if (has('ordinal'))
        return has('noun') && words('ordinal').length + words('quantity').length > 1;
      return (
        has('quantity') &&
        (has('others') || has('noun') || (has('verdict') && suspects.length === 1))
      );
    }
    if (isAboutLetters || letters.some((letter) => placeOf(letter) === -1)) return false;
    if (letters.every((letter) => usesLetter(prompt, letter))) return false;
    return /\d/.test(letters.join(''))
      ? has('noun') && letters.length > 1
      : has('noun') || letters.length > 1;
  });
}
