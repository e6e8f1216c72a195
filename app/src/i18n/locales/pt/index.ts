import account from './account.json';
import artefacts from './artefacts.json';
import bots from './bots.json';
import chat from './chat.json';
import classwork from './classwork.json';
import common from './common.json';
import diagram from './diagram.json';
import editor from './editor.json';
import errors from './errors.json';
import flashcards from './flashcards.json';
import home from './home.json';
import join from './join.json';
import lesson from './lesson.json';
import library from './library.json';
import mindMap from './mindMap.json';
import notes from './notes.json';
import plans from './plans.json';
import privacy from './privacy.json';
import profile from './profile.json';
import progress from './progress.json';
import quiz from './quiz.json';
import reader from './reader.json';
import reminder from './reminder.json';
import review from './review.json';
import richText from './richText.json';
import settings from './settings.json';
import sources from './sources.json';
import startUp from './startUp.json';

export const pt = {
  account,
  artefacts,
  bots,
  chat,
  classwork,
  common,
  diagram,
  editor,
  errors,
  flashcards,
  home,
  join,
  lesson,
  library,
  mindMap,
  notes,
  plans,
  privacy,
  profile,
  progress,
  quiz,
  reader,
  reminder,
  review,
  richText,
  settings,
  sources,
  startUp,
};
