const appConfig = require('../app.config');

// No native project is generated here, so the watch plugin would only warn about code signing.
const plugins = appConfig.plugins.filter((plugin) => plugin !== '@bacons/apple-targets');

module.exports = { ...appConfig, plugins, extra: { apiPort: process.env.PORT || 3000 } };
