import ExportEverything from './ExportEverything';

export default { ExportEverything };
