// Native settings belong to the development build, which is made from the root configuration.
const { name, slug, version, scheme, backgroundColor } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  scheme,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
