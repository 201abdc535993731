import { documents } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { launchPhone, press } from '../../../test/phone';
import { listDay } from '../../services/planner/agenda';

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
