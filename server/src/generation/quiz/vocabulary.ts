// The words by which a quiz speaks of its own options, as parts of regular expressions.

// Latin, Greek, Cyrillic, Arabic and Devanagari, but no CJK, which is set right against a Latin letter.
// These are ranges because patterns full of `\p{L}` take half a second to compile.
export const SPACED_LETTERS = String.raw`A-Za-zÀ-ÖØ-öø-ɏḀ-ỿΆ-ԯ\u0621-\u064a\u0904-\u0939`;
export const START = String.raw`(?<![\w${SPACED_LETTERS}])`;
export const END = String.raw`(?![\w${SPACED_LETTERS}])`;

/** Joins space-separated alternatives, each of which may open a sentence. `_` stands for a space. */
export const anyOf = (alternatives: string) =>
  `(?:${alternatives
    .trim()
    .split(/\s+/)
    .map((word) => word.replace(/^\p{Ll}/u, (first) => `[${first}${first.toUpperCase()}]`))
    .join('|')
    .replaceAll('_', ' ')
    .replaceAll('~', `[${SPACED_LETTERS}]{0,4}`)})`;

// A `~` stands for a word's ending.
export const OPTION = anyOf(`options? choices? alternati[vf]~ distractors? opci[oó]n~ incisos?
  opç~ opzion~ choix propositions? optionen antwortmöglichkeit~ opties? opcj~ seçene~ şıkk?~ pilihan
  opsi phương_án вариант~ варіант~ الخيار विकल्प 选项 選項 選択肢 선택지 보기`);

export const ANSWER = anyOf(`answers? respuestas? respostas? rispost[ae] réponses? antwort~
  antwoord~ odpowied~ cevap jawaban đáp_án ответ~ відповід~ الإجابة उत्तर 答案 正解 答え 정답`);

export const AND = anyOf(`and or nor y o ni e ou nem et né und oder noch en of i lub ve veya dan và
  и или ни і та و أو और या 和 与 與 及 或 と や 와 과 및`);

export const IS = anyOf(`is are was es son é são está~ est sont è sono ist sind zijn jest adalah là
  это هي هو 是 为 為 は が 은 는 이 가`);

export const VERDICT = anyOf(`right wrong true false correct~ incorrect~ corret~ incorret~
  errad[ao]s?
  fals[ao]s? certa bonne juste vraie? fau(?:x|sses?) giust~ sbagliat~ errat~ richtig~ falsch~ korrekt~
  juist onjuist fout poprawn~ niepoprawn~ doğru~ yanlış~ benar salah đúng вер(?:н~|ен)
  невер(?:н~|ен) правильн~ неправильн~ صحيح~ सही गलत 不?正[确確] 错误? 錯誤? 不?正解 正しい 誤り 間違い 정답 오답`);

/** What an explanation says that a wrong option does. */
export const FAULT = anyOf(`confuses? mix(?:es)?_up describes? ignores? forgets? reverses? assumes?
  refers?_to confunde~ confond~ décrit descri[bv]e~ descreve verwechsel~ beschreib~ путает описывает 混淆 描述`);

/** Words after which a new clause starts. */
export const LINK =
  anyOf(`so but while whereas because since thus hence therefore only both why pero
  porque que mas enquanto mais donc car ma mentre perché aber während weil daher deshalb но поэтому
  所以 因此 而 但 故选? 故選?`);

export const ORDINALS = [
  'first 1st primer[ao]? primeir[ao] premi(?:er|ère) prim[ao] erste~ eerste перв~ 第[一1][个個]? 最初の [1一](?:番目|つ目)の 첫_?번째',
  'second 2nd segund[ao] deuxième second[aeo] zweite~ tweede втор~ 第[二2][个個]? [2二](?:番目|つ目)の 두_?번째',
  'third 3rd tercer[ao]? terceir[ao] troisième terz[ao] dritte~ derde трет~ 第[三3][个個]? [3三](?:番目|つ目)の 세_?번째',
  `fourth 4th last cuart[ao] quart[ao] [úu]ltim[ao] quatrième derni(?:er|ère) vierte~ letzte~ vierde
   laatste четв[её]рт~ последн~ 第[四4][个個]? 最[后後]一[个個] [4四](?:番目|つ目)の 最後の 네_?번째 마지막`,
].map(anyOf);
