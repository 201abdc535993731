// Rolldown's settings for forNode.js.
import { join } from 'node:path';
import { expandMacros } from '../macros.mjs';

const english = JSON.stringify(join(import.meta.dirname, 'english.js'));

const speakEnglish = {
  name: 'speak-english',
  transform: { filter: { id: /[\\/]app[\\/]src[\\/]/, code: '@lingui/core' }, handler: (source) => `import ${english};${source}` },
};

export default { plugins: [expandMacros(), speakEnglish] };
