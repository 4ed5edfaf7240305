module.exports = require('./phone.config')('ios');
