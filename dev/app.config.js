const { name, slug, scheme, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/images/logo.png' },
  experiments: { reactCompiler: experiments.reactCompiler },
};
