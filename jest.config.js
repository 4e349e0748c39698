const ES_MODULE_PACKAGES = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@rneui',
    '@sayem314',
    '@reduxjs',
    'react-redux',
    'immer',
    'uuid',
];

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    maxWorkers: '100%',
    testTimeout: 120000,
    transform: {'\\.wav$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
