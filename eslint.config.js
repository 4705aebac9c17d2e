const fs = require('node:fs');
const path = require('node:path');

const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { layers, rootDirectory } = require('./config/aliases');

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `Layer "${layer}" must not import a higher layer.`,
}));

const sliceZones = ['widgets', 'features', 'entities'].flatMap(layer =>
  fs.readdirSync(path.join(rootDirectory, 'src', layer)).map(slice => ({
    target: `./src/${layer}/${slice}`,
    from: `./src/${layer}`,
    except: [`./${slice}`, `./map/@x/${slice}.ts`],
    message: `Slice "${slice}" must not import a sibling slice.`,
  })),
);

const sceneParts = ['geometry', 'text', 'layout', 'shapes', 'renderers'];

const sceneZones = sceneParts.map((part, index) => ({
  target: `./src/entities/scene/lib/${part}`,
  from: './src/entities/scene',
  except: sceneParts.slice(0, index + 1).map(lowerPart => `./lib/${lowerPart}`),
  message: `Scene part "${part}" must not import a higher part.`,
}));

const productionZones = [
  {
    target: ['./src', './functions/src', './index.js', './index.web.ts'],
    from: './dev',
    message: 'Production code must not import dev/.',
  },
  {
    target: './functions/src',
    from: './src',
    except: ['./abstract'],
    message: 'functions/ imports only src/abstract.',
  },
];

module.exports = defineConfig(
  {
    ignores: [
      '**/node_modules',
      '**/dist',
      '**/build',
      'android',
      'ios',
      'functions/lib',
      'dev/functions/lib',
      'test-results',
    ],
  },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'tsconfig.json' }),
      ],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/internal-regex': `^@(${[...layers, 'assets'].join('|')})/`,
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    ignores: testFiles,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...sliceZones,
            ...sceneZones,
            ...productionZones,
          ],
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['bench/**/*.{js,mjs}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...testFiles, 'bench/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: 'tsconfig.json',
        tsconfigRootDir: rootDirectory,
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
);
