const createAppConfig = require('../app.config')

module.exports = () => {
  const { name, slug, scheme, version, userInterfaceStyle, backgroundColor } = createAppConfig()
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    backgroundColor,
    platforms: ['web'],
  }
}
