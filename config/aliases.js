const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '..');

/** Feature-Sliced Design layers. A layer imports only the layers after it. */
const layers = [
  'app',
  'jobs',
  'screens',
  'widgets',
  'features',
  'entities',
  'shared',
  'abstract',
];

const aliases = {
  ...Object.fromEntries(
    layers.map(layer => [`@${layer}`, path.join(rootDirectory, 'src', layer)]),
  ),
  '@assets': path.join(rootDirectory, 'assets'),
};

module.exports = { aliases, layers, rootDirectory };
