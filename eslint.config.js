import {readdirSync} from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';

const APP = './mobile/src';
const featureNames = readdirSync(new URL(`${APP}/features`, import.meta.url));

/** Imports run one way: navigation → features → components, hooks → store → theme, i18n → core. */
const importZones = [
  {target: ['./core', './mobile', './server'], from: ['./dev', './test']},
  {target: './core', from: ['./mobile', './server']},
  {target: './mobile', from: './server'},
  {target: './server', from: './mobile'},
  {
    target: [
      'App.js',
      'navigation',
      'features',
      'components',
      'hooks',
      'store',
    ].map(name => `${APP}/${name}`),
    from: `${APP}/services`,
    message: 'Read services with useServices() or the thunk extra argument.',
  },
  {target: `${APP}/features`, from: `${APP}/navigation`},
  {
    target: ['components', 'hooks', 'store', 'theme', 'i18n'].map(
      name => `${APP}/${name}`,
    ),
    from: [`${APP}/features`, `${APP}/navigation`],
  },
  {target: `${APP}/store`, from: [`${APP}/components`, `${APP}/hooks`]},
  {
    target: [`${APP}/theme`, `${APP}/i18n`],
    from: [`${APP}/components`, `${APP}/hooks`, `${APP}/store`],
  },
  ...featureNames.map(name => ({
    target: `${APP}/features/${name}`,
    from: `${APP}/features`,
    except: [`./${name}`],
    message: 'Navigate by route name, or move the shared code down a layer.',
  })),
];

export default defineConfig([
  globalIgnores(['output', '**/.expo', 'mobile/ios', 'mobile/android']),
  expoConfig,
  {
    // Packages are not parsed for their exports: several ship Flow or TypeScript source.
    settings: {'import/ignore': ['node_modules']},
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['{core,mobile,server}/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', {zones: importZones}],
    },
  },
  {
    files: ['{core,mobile}/src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
      ],
    },
  },
  {
    files: [
      '*.js',
      '**/*.cjs',
      '**/*.test.js',
      '{server,dev,test,bench}/**/*.js',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{core,mobile}/**/*.test.js', 'test/{helpers,mocks}/**/*.js'],
    languageOptions: {globals: globals.jest},
  },
]);
