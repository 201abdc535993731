// The layers that hold components and hooks.
const DRAWS = /app[\\/]src[\\/](App\w*\.js|scenes|components|state)/;

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [{ test: (file) => DRAWS.test(file), plugins: ['react-compiler'] }],
  // Metro handles import() itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
