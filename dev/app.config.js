const { version } = require('../package.json');

module.exports = {
  name: 'Batti (stand-ins)',
  slug: 'batti-dev',
  scheme: 'batti-dev',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
