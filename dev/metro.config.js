const config = require('../metro.base.config')(__dirname)

// Otherwise each saved screenshot would trigger a refresh of the page.
config.resolver.blockList = [config.resolver.blockList, /[\\/]test-output[\\/]/].flat()

const { enhanceMiddleware = (middleware) => middleware } = config.server

// Tells the page where dev/serve.js started the TCP relay.
config.server.enhanceMiddleware = (metroMiddleware, metroServer) => {
  const middleware = enhanceMiddleware(metroMiddleware, metroServer)
  return (request, response, next) =>
    request.url === '/relay-port'
      ? response.end(process.env.RELAY_PORT)
      : middleware(request, response, next)
}

module.exports = config
