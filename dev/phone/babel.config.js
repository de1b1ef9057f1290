module.exports = require('../../mobile/babel.config');
