const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { buildPage } = require('../modules/ticket-reader/buildPage');

buildPage();

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
