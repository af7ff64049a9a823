const { name, version } = require('../app.json').expo;

module.exports = {
  name,
  version,
  slug: 'diecut-preview',
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/app/icon.png') },
};
