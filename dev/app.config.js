const appConfig = require('../app.config');

module.exports = { ...appConfig, extra: { apiPort: process.env.PORT ?? 3000 } };
