module.exports = { printWidth: 150, singleQuote: true, trailingComma: 'es5', bracketSameLine: true };
