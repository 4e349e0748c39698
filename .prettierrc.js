module.exports = {
    arrowParens: 'avoid',
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 120,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
    overrides: [{files: ['*.json', '*.yml'], options: {tabWidth: 2}}],
};
