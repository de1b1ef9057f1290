const { metroConfigFor } = require('../../mobile/metro.shared');

module.exports = metroConfigFor(__dirname);
