import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {regex: '^@postnook/dev|(^|/)dev/', message: 'Production code does not import dev/.'};
const SERVER_IMPORTS = {regex: '^@postnook/functions|^firebase-(admin|functions)|^node:', message: 'Server only.'};
const APP_IMPORTS = {regex: '^@app/|^@postnook/mobile|^react-native|^expo|^firebase/', message: 'App only.'};
const FIREBASE_SDK_IMPORTS = {regex: '^firebase/', message: 'Only firebase/ and repositories/ use the Firebase SDK.'};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/cairo)$',
  allowTypeImports: true,
  message: 'Import the single icon or font; the package index adds megabytes to the bundle.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(@app|(\\.\\./)*\\.\\.)/(${layers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports run one way: screen, hook, service or repository, firebase/, domain.',
  };
}

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]}};
}

/** The directories of functions/src. Each may import only those before it, so no two form a cycle. */
const SERVER_DIRECTORIES = [
  // Infrastructure, which imports no feature.
  'shared',
  'alerts',
  'mail',
  'outbox',
  // Features.
  'media',
  'extraction',
  'mailrooms',
  'ledger',
  'packageNumbers',
  'items',
  'matching',
  'auth',
  'staff',
  'organisations',
  'records',
  'requests',
  'pickups',
  'itemActions',
  'recipients',
  'away',
  'guests',
  'merge',
  'intake',
  'notifications',
  'clearOut',
  'transfers',
  'pages',
  'erasure',
  'analytics',
  'reports',
  'shelves',
  'support',
  'migrations',
  'deployment',
];

const SERVER_IMPORT_ZONES = SERVER_DIRECTORIES.map((directory, index) => ({
  target: `functions/src/${directory}`,
  from: 'functions/src',
  except: SERVER_DIRECTORIES.slice(0, index + 1),
  message: `${directory}/ imports only the directories before it in SERVER_DIRECTORIES.`,
}));

const MOBILE_PATTERNS = [DEV_IMPORTS, SERVER_IMPORTS, BARREL_IMPORTS];
const UI_LAYERS = ['features', 'components', 'navigation', 'providers', 'hooks'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'screenshots/']),
  expoConfig,
  typescriptEslint.configs.recommended,
  {
    rules: {
      // tsc checks imports, and these rules parse every imported package again.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'max-lines': ['error', {max: 350}],
    },
  },
  {
    files: ['{domain,functions,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {'@typescript-eslint/no-floating-promises': 'error', 'no-console': 'error'},
  },
  {
    files: ['{domain,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'no-restricted-properties': ['error', {property: 'toSorted', message: 'Hermes may lack it; sort a copy.'}]},
  },
  {files: ['**/*.{js,cjs}'], rules: {'@typescript-eslint/no-require-imports': 'off'}},

  restrictImports(['domain/**'], [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
  restrictImports(['functions/**'], [DEV_IMPORTS, APP_IMPORTS]),
  {
    files: ['functions/src/**/*.{ts,tsx}'],
    // `Dependencies` names the types of the interfaces that other directories implement.
    ignores: [...TEST_FILES, 'functions/src/shared/dependencies.ts'],
    rules: {'import/no-restricted-paths': ['error', {basePath: import.meta.dirname, zones: SERVER_IMPORT_ZONES}]},
  },
  {
    files: ['functions/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'functions/src/items/itemWriter.ts', 'functions/src/shared/query.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.property.name=/^(create|set|update)$/]:matches(${[
            '[arguments.0.callee.object.property.name="items"]',
            '[callee.object.callee.object.property.name="items"]',
          ]})`,
          message: 'Only writeItemChanges writes an item.',
        },
        {
          selector: 'CallExpression[callee.property.name="where"][arguments.0.value=/^(orgId|mailroomId)$/]',
          message: 'Start the query with buildQuery.',
        },
      ],
    },
  },
  restrictImports(['mobile/**'], MOBILE_PATTERNS),
  restrictImports(
    ['mobile/src/{features,components,navigation}/**'],
    [...MOBILE_PATTERNS, FIREBASE_SDK_IMPORTS, forbidLayers('repositories', 'services', 'firebase', 'device')],
  ),
  restrictImports(
    ['mobile/src/**/hooks/**', 'mobile/src/providers/**'],
    [...MOBILE_PATTERNS, FIREBASE_SDK_IMPORTS, forbidLayers('firebase', 'device')],
  ),
  restrictImports(
    ['mobile/src/{services,store}/**'],
    [...MOBILE_PATTERNS, FIREBASE_SDK_IMPORTS, forbidLayers(...UI_LAYERS, 'device')],
  ),
  restrictImports(
    ['mobile/src/repositories/**'],
    [...MOBILE_PATTERNS, forbidLayers(...UI_LAYERS, 'services', 'store')],
  ),
  restrictImports(
    ['mobile/src/firebase/**'],
    [...MOBILE_PATTERNS, forbidLayers(...UI_LAYERS, 'services', 'store', 'repositories')],
  ),
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from theme/.'},
        {selector: 'Identifier[name="__DEV__"]', message: 'An entry point chooses what differs in development.'},
      ],
    },
  },
  {
    files: ['mobile/**/*.test.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="toBeNull"][object.arguments.0.callee.property.name=/^queryBy/]',
          message: 'Use not.toBeOnTheScreen(). A failing toBeNull() formats a React fiber, which takes seconds.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/features/**/*.test.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'jest', property: 'mock', message: 'Screen tests share their modules. Add it to nativeMocks.tsx.'},
      ],
    },
  },
);
