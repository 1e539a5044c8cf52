const { getDefaultConfig } = require('expo/metro-config');
const { buildPage } = require('./modules/ticket-reader/buildPage');

// Every way of bundling the app loads this file, so the reader's page needs no command of its own.
buildPage();

module.exports = getDefaultConfig(__dirname);
