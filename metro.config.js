module.exports = require('./metro.base')(module.path);
