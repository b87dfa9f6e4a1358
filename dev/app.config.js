require('tsx/cjs');

const { createAppConfig } = require('../app.config.ts');

const productionConfig = createAppConfig('..');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { output: 'single' },
  extra: {},
};
