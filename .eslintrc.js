const NATIVE_DEVICE_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@sayem314/react-native-keep-awake',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-sqlite-storage',
];
const NATIVE_IMPORT_RESTRICTION = {
  group: NATIVE_DEVICE_PACKAGES,
  message: 'Only src/lib imports native device packages. Use Services.',
};
const REACT_IMPORT_RESTRICTION = {
  group: ['react', 'react-*', '@react-*', '@tanstack/*', 'zustand'],
  message: 'This layer must stay importable in Node without React Native.',
};
const PRESSABLE_NAMES = [
  'Button',
  'Pressable',
  'Touchable',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
];
const GESTURE_BUTTON_NAMES = ['BaseButton', 'BorderlessButton', 'RawButton', 'RectButton'];
const PRIMITIVE_IMPORT_RESTRICTION = {
  group: ['react-native', 'react-native-gesture-handler'],
  importNames: [...PRESSABLE_NAMES, ...GESTURE_BUTTON_NAMES, 'Text', 'TextInput'].flatMap(name => [
    name,
    `Legacy${name}`,
  ]),
  message: 'Use AppPressable, AppText or AppTextInput.',
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Lowest layer first. A layer may not import from a layer with a higher index. */
const LAYERS = [
  ['./src/interfaces', './src/constants'],
  ['./src/stains/interfaces', './src/helpers'],
  ['./src/stains/rules'],
  ['./src/stains/actions'],
  ['./src/stains/providers', './src/stains/store', './src/stains/hooks'],
  ['./src/stains/components'],
  ['./src/stains/pages'],
];
const IMPLEMENTATIONS = ['./src/lib', './src/stains/repository', './src/stains/content'];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/build', '/screenshots', '/test-results', '!.*.js'],
  settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  rules: {
    // A string outside Text is an error on a phone, but not in the preview or in Jest.
    'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    'import/no-duplicates': 'error',
    // Metro's import transform copies each export once, so an importer misses a later assignment.
    'import/no-mutable-exports': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
          { target: './dev', from: './test' },
          { target: LAYERS.flat(), from: './src/navigation', except: ['./routes.ts'] },
          {
            target: [...LAYERS.flat(), './src/components', './src/navigation', './App.tsx'],
            from: [...IMPLEMENTATIONS, './src/config'],
          },
          { target: IMPLEMENTATIONS, from: [...LAYERS.slice(3).flat(), './src/config'] },
          { target: ['./src/components', './src/lib'], from: ['./src/stains', './src/navigation'] },
        ],
      },
    ],
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app makes no network calls.' })),
        ],
        'no-restricted-imports': [
          'error',
          { patterns: [NATIVE_IMPORT_RESTRICTION, PRIMITIVE_IMPORT_RESTRICTION] },
        ],
        'no-restricted-properties': [
          'error',
          ...NETWORK_GLOBALS.map(property => ({
            property,
            message: 'The app makes no network calls.',
          })),
          { object: 'Linking', property: 'openURL', message: 'The app opens no URLs.' },
          ...INTL_APIS_MISSING_IN_HERMES.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement this API.',
          })),
          { property: 'toSorted', message: 'Hermes does not implement this API.' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(http|ws)s?:/], TemplateElement[value.raw=/^(http|ws)s?:/]',
            message: 'The app uses no remote URLs.',
          },
          {
            selector:
              'JSXOpeningElement[name.name=/^(App)?Text$/] > JSXAttribute[name.name=/^on(Long)?Press/]',
            message: 'Wrap the text in AppPressable, which handles double taps.',
          },
          {
            selector: 'JSXAttribute[name.name="accessibilityActions"] Literal[value="activate"]',
            message: 'VoiceOver reads this action name aloud. AppPressable handles activation.',
          },
          {
            selector:
              'JSXOpeningElement:not(:has(JSXAttribute[name.name="collapsable"])) > JSXAttribute[name.name="onAccessibilityEscape"]',
            message: 'Add collapsable={false}: a flattened view receives no escape event.',
          },
        ],
        'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
      },
    },
    {
      files: [
        'src/components/common/{AppPressable,AppText,AppTextInput,Overline,RadioTile,StepMarker}.tsx',
      ],
      rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_IMPORT_RESTRICTION] }] },
    },
    {
      files: ['src/lib/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [PRIMITIVE_IMPORT_RESTRICTION] }] },
    },
    {
      files: ['src/stains/{actions,content,interfaces,repository,rules}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [NATIVE_IMPORT_RESTRICTION, REACT_IMPORT_RESTRICTION] },
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
    },
  ],
};
