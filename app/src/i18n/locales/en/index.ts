import bots from './bots.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';

/** One file a feature. A key starts with its file's name, as in `t('common.save')`. */
export const en = { bots, chat, common, errors };
