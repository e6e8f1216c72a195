const path = require('node:path');
const { getConfig } = require('expo/config');

const APP = '../../app';

// The app's own config, with the paths of its pictures as seen from here.
const { exp } = getConfig(path.resolve(__dirname, APP), { isPublicConfig: true });
module.exports = JSON.parse(JSON.stringify(exp).replaceAll('./assets/', `${APP}/assets/`));
