import { screen, waitFor } from '@testing-library/react-native';
import { FileSystem } from 'react-native-file-access';
import { photos } from 'react-native-image-picker';
import { HEADER } from '../../../test/courtDay';
import { launchPhone, openApp, press, type } from '../../../test/phone';
import { edit } from '../../../test/planner';
import { HEADER_ID } from '../../rules/entities/header';
import { getRecord } from '../../services/planner/records';
import { readSetting } from '../../services/platform/settings';

const addHeader = (draft) => draft.create('header', HEADER, { id: HEADER_ID });

const openEditor = async (options) => {
  const store = await launchPhone(options);
  await press('Settings', 'tab');
  await press(/^Header/);
  await screen.findByLabelText('Name');
  return store;
};

const expectStored = (values) => waitFor(async () => expect(await readSetting('header')).toEqual(values));

test.each(['ios', 'android'])('on %s a 12-megapixel HEIC logo is scaled down, queued for sync, and there after a restart', async (os) => {
  photos.toPick = { type: 'image/heic', width: 4000, height: 3000 };
  const store = await openEditor({ os });
  await type('Name', 'Imogen Hale');
  await press('Choose logo');
  await press('Save');
  await expectStored({ name: 'Imogen Hale', logo: expect.stringMatching(/^data:image\/jpeg;base64,.{1000,20000}$/) });
  expect([...FileSystem.files.keys()]).toEqual([]);
  expect(await store.all('SELECT id FROM changeLog JOIN records USING (key)')).toEqual([{ id: HEADER_ID }]);

  screen.unmount();
  await openApp();
  await screen.findByText('Imogen Hale');
  await press('Settings', 'tab');
  await press(/^Header/);
  expect(await screen.findByLabelText('Logo')).toBeOnTheScreen();
});

test.each([
  [{ type: 'image/gif', width: 2000, height: 2000 }, /too large for a logo/],
  [{ errorCode: 'others', errorMessage: 'Not downloaded' }, /could not be opened: Not downloaded/],
])('the picture %j is refused in words', async (picture, message) => {
  photos.toPick = picture;
  await openEditor();
  await press('Choose logo');
  await screen.findByText(message);
  expect(screen.queryByText('Remove logo')).toBeNull();
});

test('a header that arrives under an empty form loses nothing to it', async () => {
  const store = await openEditor();
  await store.write(addHeader);
  await type('Name', 'I. Hale');
  await press('Save');
  await expectStored({ ...HEADER, name: 'I. Hale' });
  expect((await getRecord(store, HEADER_ID)).conflicts.name.map(({ value }) => value)).toEqual(['I. Hale', 'Imogen Hale']);
});

test('a phone number that changes under the form is kept', async () => {
  const store = await openEditor({ seed: addHeader });
  await edit(store, HEADER_ID, { phone: '020 7946 0999' });
  await type('Title', '');
  await press('Save');
  await expectStored({ ...HEADER, title: undefined, phone: '020 7946 0999' });
});
