const config = require('../metro.base.config')(__dirname)

// Otherwise each saved screenshot would trigger a refresh of the page.
config.resolver.blockList = [config.resolver.blockList, /[\\/]test-output[\\/]/].flat()

module.exports = config
