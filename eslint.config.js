const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const APP_LAYERS = ['app', 'src/components', 'src/hooks', 'src/stores', 'src/services'];

function restrictDirectories(directories) {
  return {
    regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
    message: `This directory must not import from: ${directories.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const DEVELOPMENT_CODE = restrictDirectories(['dev', 'test', 'bench']);
const SERVER_CODE = restrictDirectories(['server']);
const DOMAIN_BY_PATH = {
  regex: '^(\\.{1,2}/)+domain/src',
  message: 'Import the domain as @lidmark/domain.',
};
const APP_RESTRICTIONS = [DEVELOPMENT_CODE, SERVER_CODE, DOMAIN_BY_PATH];

const layerConfigs = APP_LAYERS.slice(2).map((layer) => {
  const higherLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  const directories = higherLayers.map((higherLayer) => higherLayer.replace('src/', ''));
  return restrictImports([`${layer}/**`], ...APP_RESTRICTIONS, restrictDirectories(directories));
});

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'screenshots/',
    'test-results/',
  ]),
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves fonts and images through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js', 'test/support/app/setUpNativeMocks.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['index.ts', '{app,src}/**'], ...APP_RESTRICTIONS),
  restrictImports(['src/components/**'], ...APP_RESTRICTIONS, {
    regex: '^(\\.\\./){3,}app/',
    message: 'Components must not import routes.',
  }),
  layerConfigs,
  restrictImports(
    ['server/**'],
    DEVELOPMENT_CODE,
    DOMAIN_BY_PATH,
    restrictDirectories(['src/(components|hooks|stores|services|theme|utils)']),
  ),
  restrictImports(['domain/**'], DEVELOPMENT_CODE, restrictDirectories(['app', 'server', 'src']), {
    regex: '^(node:|react$|react-native$|expo)',
    message: 'The domain is pure: it performs no I/O and renders nothing.',
  }),
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate: on a double tap, push stacks the screen twice.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
          message: 'Use a colour token from src/theme.',
        },
        {
          selector: 'Literal[value=/^(white|black)$/]',
          message: 'Use a colour token from src/theme.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^(useDeferredValue|(use|start)Transition)$/]',
          message: 'FlashList mutates its layout during render and crashes if React interrupts it.',
        },
      ],
    },
  },
);
