const createDevConfig = require('../app.config')

module.exports = () => ({ ...createDevConfig(), platforms: ['android', 'ios'] })
