const path = require('node:path');

const ROLES = [
  'assets',
  'components',
  'config',
  'device',
  'navigators',
  'network',
  'screens',
  'store',
  'utils',
];

/** The path aliases, for Babel and Vite; tsconfig.json repeats them for the type checker. */
module.exports = {
  ...Object.fromEntries(
    ROLES.map((role) => [`@${role}`, path.join(__dirname, 'src', role)])
  ),
  '@i18n': path.join(__dirname, 'i18n'),
};
