import type { ArtefactType } from '../schemas/payloads.ts';

/** Stands for a refusal in which the provider gave no words of its own. */
export const WORDLESS_REFUSAL = "The AI model can't help with that request.";

const TYPE_NAMES: Record<ArtefactType, string> = {
  quiz: 'Quiz',
  summary: 'Summary',
  flashcards: 'Flashcards',
  mindmap: 'Mind map',
  steps: 'Step-by-step guide',
};

/** The text of a reply that delivers an artefact. */
export const artefactLine = (type: ArtefactType, title: string) => `${TYPE_NAMES[type]}: ${title}`;

/** What `artefactLine` was given, if the text is such a line. */
export function readArtefactLine(text: string) {
  const types = Object.keys(TYPE_NAMES) as ArtefactType[];
  const type = types.find((each) => text.startsWith(artefactLine(each, '')));
  if (!type || text.includes('\n')) return undefined;
  return { type, title: text.slice(artefactLine(type, '').length) };
}
