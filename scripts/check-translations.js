// Refuses a catalogue that lacks a message of the source, keeps one that is gone, or translates one with other placeholders.
const { getCatalogs } = require('@lingui/cli/api');
const { getConfig } = require('@lingui/conf');
const { faultsOf } = require('./helpers/catalogueFaults');

const check = async () => {
  const config = getConfig();
  const [catalogue] = await getCatalogs(config);
  const [source, translations] = await Promise.all([catalogue.collect(), catalogue.readAll()]);
  const faults = config.locales.flatMap((language) => faultsOf(source, translations[language]).map((fault) => `${language}.po: ${fault}`));
  if (faults.length) throw new Error(`${faults.join('\n')}\n\nRun \`npm run translations\`, then mend the catalogues in app/locales.`);
  console.log(`${Object.keys(source).length} messages in ${config.locales.length} languages.`);
};

check().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
