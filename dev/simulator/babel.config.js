// `npm run simulator` makes this directory Metro's project root, where Metro looks for this file.
module.exports = require('@levare/mobile/babel.config')
