const { metroConfigFor } = require('./metro.shared');

module.exports = metroConfigFor(__dirname);
