import { files } from '@op-engineering/op-sqlite';
import { values } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { keychain } from 'react-native-keychain';
import { launchPhone, press, type } from '../test/phone';
import App from './App';
import { ROUTES } from './AppRoutes';
import * as screens from './AppScreens';
import { countRecords } from './services/planner/records';
import { setStoreAside } from './services/store/deviceStore';

/** A phone that holds one case, with the app closed. */
const closedWithACase = async () => {
  await launchPhone({ seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  screen.unmount();
  await setStoreAside();
  values.clear();
};

test.each(['ios', 'android'])('a case is added through the screens on %s, into a store with a key from the keychain', async (os) => {
  const store = await launchPhone({ os });
  await press('Cases', 'tab');
  await press('Add case');
  await type('Title', 'Smith v. Roe');
  await press('Save');
  await screen.findByRole('button', { name: 'Timeline' });
  expect(await countRecords(store)).toEqual({ case: 1 });
  expect(files.get('planner-1.sqlite').encryptionKey).toBe(`x'${keychain.entries.get('store.planner-1.sqlite').password}'`);
});

test('a locked keychain is reported, and the planner opens whole once it is unlocked', async () => {
  await closedWithACase();
  keychain.locked = true;
  render(<App />);
  await screen.findByText('The planner could not be opened');
  keychain.locked = false;
  await press('Try again');
  await press('Cases', 'tab');
  expect(await screen.findByText('Smith v. Roe')).toBeOnTheScreen();
});

test('a store whose key is lost can be set aside, and is not overwritten', async () => {
  await closedWithACase();
  keychain.entries.clear();
  render(<App />);
  await press('Set aside');
  await press('Set aside and start empty');
  await press('Cases', 'tab');
  await screen.findByText('No cases yet');
  expect(await files.get('planner-1.sqlite').connection.all('SELECT entity FROM records')).toEqual([{ entity: 'case' }]);
});

test('every route has its screen, and every screen a route or a tab', () => {
  expect(Object.keys(screens).sort()).toEqual([...ROUTES, 'Cases', 'Contacts', 'Accounts', 'Settings'].sort());
});
