module.exports = require('./phone.config')('android');
