const { buildRelease, PLATFORMS } = require('../../scripts/bundle/release');

module.exports = () => PLATFORMS.forEach((platform) => buildRelease(platform));
