// A directory in src/ imports only from the directories after it in this list.
const LAYERS = [
    'app',
    'screens',
    'components',
    'hooks',
    'navigation',
    'store',
    'services',
    'data',
    'locales',
    'styles',
    'factories',
    'rules',
    'entities',
];

const DEVICE_LIBRARIES = [
    '@react-native-async-storage/*',
    '@react-native-voice/*',
    '@sayem314/*',
    'react-native-get-random-values',
    'react-native-localize',
    'react-native-navigation',
    'react-native-permissions',
    'react-native-sound',
    'react-native-tts',
    'uuid',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const layerZones = LAYERS.slice(1).map((layer, layerIndex) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, layerIndex + 1).map(higherLayer => `./src/${higherLayer}`),
}));

const phoneRuntimeRules = {
    'no-restricted-globals': ['error', {name: 'structuredClone', message: HERMES_MESSAGE}],
    'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
        {object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE},
    ],
    'no-restricted-syntax': [
        'error',
        {
            selector:
                `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]` +
                '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
            message: 'Hermes does not implement iterator helpers; spread the iterator into an array first.',
        },
        {
            selector: ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
            message: 'React Native rejects a string outside a Text; within one, use a template literal.',
        },
    ],
};

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:import/typescript'],
    plugins: ['import'],
    ignorePatterns: ['build/'],
    settings: {'import/ignore': ['node_modules']},
    rules: {
        'no-nested-ternary': 'error',
    },
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            plugins: ['@typescript-eslint'],
            rules: {
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/no-non-null-assertion': 'error',
            },
        },
        {
            files: ['{src,dev,tools}/**/*.{ts,tsx}'],
            rules: {'@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}]},
        },
        {
            files: ['src/**'],
            rules: {
                ...phoneRuntimeRules,
                'import/no-cycle': ['error', {ignoreExternal: true}],
                'import/no-restricted-paths': [
                    'error',
                    {zones: [...layerZones, {target: './src', from: ['./dev', './test', './tools']}]},
                ],
            },
        },
        {
            files: ['src/**'],
            excludedFiles: ['src/*/native/**', 'src/app/startNativeApp.tsx'],
            rules: {'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}]},
        },
        {
            files: ['src/{factories,rules,entities}/**'],
            rules: {'no-restricted-imports': ['error', {patterns: ['react*', '@react*', '**/assets/**']}]},
        },
    ],
};
