const { execSync } = require('node:child_process')

// Tests start Levare Desktop and its job process from the bundle, as users do.
module.exports = () => execSync('npm run build', { cwd: __dirname })
