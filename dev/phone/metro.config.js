const { getDefaultConfig } = require('expo/metro-config');

const { withStyles } = require('../../mobile/metro.styles');

module.exports = withStyles(getDefaultConfig(__dirname));
