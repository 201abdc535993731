import { transformAsync } from '@babel/core';
import linguiMacro from '@lingui/babel-plugin-lingui-macro';

/** Expands Lingui's macros for Vite and Rolldown, as babel.config.js does for Metro and Jest. */
export const expandMacros = () => ({
  name: 'expand-macros',
  enforce: 'pre',
  transform: {
    filter: { id: /[\\/]app[\\/](src|test)[\\/]/, code: '@lingui/core/macro' },
    async handler(source, filename) {
      const settings = { babelrc: false, configFile: false, sourceMaps: true, parserOpts: { plugins: ['jsx'] } };
      const { code, map } = await transformAsync(source, { ...settings, filename, plugins: [linguiMacro] });
      return { code, map };
    },
  },
});
