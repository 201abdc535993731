import { documents } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { launchPhone, press } from '../../../test/phone';
import { calendarOf } from '../../../test/transfer';
import { readWorkbook } from '../../rules/import/workbook';
import { listDay } from '../../services/planner/diary/agenda';
import { inTurns } from '../../services/transfer/inTurns';

test('a file from the phone’s picker is imported once the order of its dates is answered', async () => {
  const store = await launchPhone({ os: 'android' });
  documents.toPick = { name: 'cases.csv', bytes: Buffer.from('Matter;Next hearing\r\nFrères v. Oak;03/04/2031\r\n') };
  await press('Cases', 'tab');
  await press('Import cases');
  await press('Choose file');
  await press('Day first: 3 Apr 2031', 'radio');
  await screen.findByText('1 case and 1 hearing to import');
  await press('Import');
  await screen.findByText('Imported 1 case and 1 hearing');
  expect(await listDay(store, '2031-04-03')).toMatchObject([{ legalCase: { title: 'Frères v. Oak' } }]);
});

test('a calendar is imported, and its entry is in the export that the phone saves', async () => {
  await launchPhone();
  await press('Settings', 'tab');
  documents.toPick = calendarOf(['SUMMARY:Dentist', 'DTSTART:20310318T093000', 'DURATION:PT30M']);
  await press('Import calendar');
  await press('Choose file');
  await screen.findByText('1 personal entry to import');
  await press('Import');
  await press('Done');

  await press('Export everything');
  await press('Export');
  await screen.findByText('Exported');
  const [{ name, bytes }] = documents.saved;
  expect(name).toMatch(/^Planner-export-.*\.zip$/);
  const { rows } = await inTurns(readWorkbook({ name, bytes: unzipSync(bytes)['planner.xlsx'] }, { sheet: 'Personal entries' }));
  expect(rows[1].cells.slice(0, 4)).toEqual(['Dentist', '2031-03-18', '9:30', '30']);
});
