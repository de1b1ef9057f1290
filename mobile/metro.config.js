const { getDefaultConfig } = require('expo/metro-config');

const { withStyles } = require('./metro.styles');

module.exports = withStyles(getDefaultConfig(__dirname));
