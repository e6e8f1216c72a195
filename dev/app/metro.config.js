const { getDefaultConfig } = require('expo/metro-config');
const { resolver } = require('../../app/metro.config');

module.exports = { ...getDefaultConfig(__dirname), resolver };
