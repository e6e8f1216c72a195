import * as Speech from 'expo-speech';

const LETTERS_BY_LANGUAGE = {
  ar: /\p{Script=Arabic}/gu,
  bn: /\p{Script=Bengali}/gu,
  el: /\p{Script=Greek}/gu,
  he: /\p{Script=Hebrew}/gu,
  hi: /\p{Script=Devanagari}/gu,
  ko: /\p{Script=Hangul}/gu,
  ru: /\p{Script=Cyrillic}/gu,
  ta: /\p{Script=Tamil}/gu,
  th: /\p{Script=Thai}/gu,
  // Chinese stands first, so it wins the tie with Japanese when there are no kana.
  zh: /\p{Script=Han}/gu,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu,
};

// Android refuses a long text and some browsers cut one short, so each sentence is queued alone.
const SENTENCE = /\S.{0,1000}?(?:[.!?](?=\s)|[。！？]|$)|\S.{0,1000}/gmu;

/** The language of the commonest script. Latin serves too many, and gets the device's own voice. */
function languageOf(text: string): string | undefined {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  let most = count(/\p{Script=Latin}/gu);
  let commonest: string | undefined;
  for (const [language, letters] of Object.entries(LETTERS_BY_LANGUAGE)) {
    const found = count(letters);
    if (found > most) [most, commonest] = [found, language];
  }
  return commonest;
}

/** Reads plain text aloud. Returns the function that stops it, after which `onEnd` isn't called. */
export function speak(text: string, onEnd: (outcome: 'done' | 'failed') => void): () => void {
  const language = languageOf(text);
  const sentences = text.match(SENTENCE) ?? [text];
  let isOver = false;
  const end = (outcome: 'done' | 'failed') => {
    if (!isOver) onEnd(outcome);
    isOver = true;
  };

  sentences.forEach((sentence, index) =>
    Speech.speak(sentence, {
      language,
      // In the app's own session, an iPhone's silent switch would mute it.
      useApplicationAudioSession: false,
      onDone: () => {
        if (index === sentences.length - 1) end('done');
      },
      onStopped: () => end('done'),
      onError: () => end('failed'),
    }),
  );

  return () => {
    isOver = true;
    void Speech.stop();
  };
}
