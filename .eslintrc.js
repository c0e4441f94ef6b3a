const { join } = require('node:path');

// A feature may import only from the rows above its own.
const featureLayers = [
  ['notices', 'photos', 'assistant'],
  ['accounts'],
  ['stores'],
  ['catalogue', 'ledger', 'timeline'],
  ['stock', 'payments', 'payouts'],
  ['refunds'],
  ['orders'],
  ['disputes', 'chat', 'insights', 'channels', 'audit'],
  ['checkout', 'webhooks', 'casework', 'home', 'spreadsheets'],
  ['payLinks', 'desk'],
  ['removal'],
];

const feature = name => `./server/src/features/${name}`;

const featureZones = featureLayers.flatMap((layer, depth) =>
  layer.flatMap(name => {
    const above = featureLayers.slice(depth).flat();
    return [
      ...above
        .filter(other => other !== name)
        .map(other => ({
          target: feature(name),
          from: feature(other),
          message: 'Signal a later feature by enqueuing a job.',
        })),
      {
        target: [
          './server/src/web',
          ...featureLayers
            .flat()
            .filter(other => other !== name)
            .map(feature),
        ],
        from: feature(name),
        except: ['./index.ts'],
        message: 'Import a feature through its index.',
      },
    ];
  }),
);

const shipped = ['./index.js', './src', './contract', './server/src'];
const plumbing = [
  './server/src/db',
  './server/src/gateways',
  './server/src/http',
];
const tests = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** Allows only the packages that one of these folders' package.json names. */
const packagesOf = (folders, { devDependencies }) => ({
  'import/no-extraneous-dependencies': [
    'error',
    {
      packageDir: folders.map(folder => join(__dirname, folder)),
      devDependencies,
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['!.ci', 'android', 'ios', 'dist', 'build', 'test-results'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: { 'no-void': ['warn', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: tests,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['index.js', '{src,contract,server}/**/*.{ts,tsx}'],
      excludedFiles: tests,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              { target: shipped, from: ['./dev', './test', './bench'] },
              { target: ['./src', './contract'], from: './server' },
              { target: ['./server', './contract'], from: './src' },
              {
                target: './src/shared',
                from: ['./src/view', './src/navigation'],
              },
              { target: plumbing, from: './server/src/features' },
              {
                target: [...plumbing, './server/src/features'],
                from: './server/src/web',
              },
              ...featureZones,
            ],
          },
        ],
      },
    },
    {
      files: ['index.js', 'src/**'],
      rules: packagesOf(['.'], { devDependencies: false }),
    },
    {
      files: ['contract/**'],
      rules: packagesOf(['contract'], { devDependencies: false }),
    },
    {
      files: ['server/**'],
      rules: packagesOf(['server'], { devDependencies: false }),
    },
    {
      files: ['server/scripts/**', 'server/src/web/browser/**'],
      rules: packagesOf(['server'], { devDependencies: true }),
    },
    {
      // These run the server's code, so they must share its copy of each package.
      files: ['{dev,bench,.ci}/**', ...tests],
      rules: packagesOf(['.', 'server'], { devDependencies: true }),
    },
  ],
};
