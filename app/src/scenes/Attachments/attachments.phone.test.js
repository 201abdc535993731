import { documents } from '@react-native-documents/picker';
import { viewer } from '@react-native-documents/viewer';
import { screen, waitFor } from '@testing-library/react-native';
import { FileSystem } from 'react-native-file-access';
import { camera } from 'react-native-image-picker';
import { shareSheet } from 'react-native-share';
import sharp from 'sharp';
import { pdfBytes } from '../../../test/attachments';
import { launchPhone, press, returnToForeground } from '../../../test/phone';
import { HOUR_MS } from '../../rules/calendar/milliseconds';
import { shareFile } from '../../services/platform/outgoing/share';

const ORDER = pdfBytes();

const plainCopies = () => [...FileSystem.files.keys()].filter((path) => !path.startsWith('/phone/Library/planner/'));
const expectNoPlainCopy = () => waitFor(() => expect(plainCopies()).toEqual([]));

const openCase = async (os) => {
  FileSystem.files.clear();
  FileSystem.capacity = Infinity;
  await launchPhone({ os, seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  await press('Cases', 'tab');
  await press(/Smith v\. Roe/);
};

const choose = async (name = 'Order.pdf') => {
  documents.toPick = { name, bytes: ORDER };
  await press('Attach');
  await press('Choose file');
};

afterEach(() => jest.restoreAllMocks());

test('on iOS a PDF is shown, saved and shared, and no plain copy outlasts its screen', async () => {
  await openCase('ios');
  await choose();
  await screen.findByText('Only on this device');
  await expectNoPlainCopy();
  await press(/Order\.pdf/);
  const { source } = await waitFor(() => screen.UNSAFE_getByProps({ javaScriptEnabled: false }).props);
  await press('Save a copy');
  await waitFor(() => expect(documents.saved.at(-1).bytes.equals(ORDER)).toBe(true));
  await press('Share');
  await waitFor(() => expect(shareSheet.shared.at(-1).read().equals(ORDER)).toBe(true));
  expect(FileSystem.files.get(source.uri.replace('file://', '')).equals(ORDER)).toBe(true);
  await press('Back');
  await expectNoPlainCopy();
});

test('on Android a PDF goes to another app when asked, and its copy goes after an hour', async () => {
  await openCase('android');
  await choose();
  await press(/Order\.pdf/);
  viewer.isInstalled = false;
  await press('Open PDF');
  await screen.findByText('This phone has no app that shows this type of file.');
  expect(plainCopies()).toEqual([]);
  viewer.isInstalled = true;
  await press('Open PDF');
  await waitFor(() => expect(viewer.shown).toMatchObject({ mimeType: 'application/pdf', presentationStyle: 'pageSheet' }));
  await returnToForeground();
  expect(viewer.shown.read().equals(ORDER)).toBe(true);
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + HOUR_MS);
  await returnToForeground();
  await expectNoPlainCopy();
});

test.each(['ios', 'android'])('on %s, pages photographed in a row are one document, even when the camera then fails', async (os) => {
  const bytes = await sharp({ create: { width: 30, height: 40, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await openCase(os);
  camera.shots = [{ bytes }, { bytes }, { errorCode: 'permission' }, { bytes }];
  await press('Attach');
  await press('Take photo');
  await press('Add another page');
  await screen.findByText('Page 2 is taken');
  // Android's camera is another app, and the return from it must not sweep the pages away.
  await returnToForeground();
  await press('Add another page');
  await screen.findByText(/may not use the camera/);
  expect(camera.options).toMatchObject({ maxWidth: 2400, maxHeight: 2400, quality: 0.8 });
  await screen.findByText(/^Photo .*\.pdf$/);

  await press('Attach');
  await press('Take photo');
  await press('Done');
  await screen.findByText(/^Photo .*\.jpg$/);
  await expectNoPlainCopy();
  await press(/Photo .*\.pdf/);
  documents.saved = [];
  await press('Save a copy');
  await waitFor(() => expect(String(documents.saved[0].bytes)).toContain('/Count 2'));
});

test('on Android an app that reads a shared file late gets that one, and not a later one of the same name', async () => {
  await openCase('android');
  shareSheet.shared = [];
  for (const text of ['For Smith', 'For Jones']) await shareFile({ file: { name: 'Order.txt', type: 'text/plain', text } });
  expect(shareSheet.shared.map(({ read }) => String(read()))).toEqual(['For Smith', 'For Jones']);
});

test('on iOS a saved or shared copy keeps its name, in any script', async () => {
  await openCase('ios');
  await choose('Решение #2, 50%.pdf');
  await press(/Решение/);
  await press('Save a copy');
  await waitFor(() => expect(documents.saved.at(-1).name).toBe('Решение #2, 50%.pdf'));
  shareSheet.shared = [];
  await press('Share');
  await waitFor(() => expect(shareSheet.shared[0].read().equals(ORDER)).toBe(true));
  await press('Back');
  await expectNoPlainCopy();
});

test.each(['ios', 'android'])('on %s a full phone says so, in attaching and in saving a copy, and keeps what it has', async (os) => {
  await openCase(os);
  FileSystem.capacity = 500000;
  await choose();
  await screen.findByText(/storage is full/);
  await waitFor(() => expect(FileSystem.files.size).toBe(0));
  FileSystem.capacity = 700000;
  await choose();
  await press(/Order\.pdf/);
  FileSystem.capacity = 400000;
  await press('Dismiss');
  await press('Save a copy');
  await screen.findByRole('button', { name: 'Dismiss' });
  // iOS would also show the pages, and says the same in their place.
  await waitFor(() => expect(screen.getAllByText(/storage is full/)).toHaveLength(os === 'ios' ? 2 : 1));
  expect([FileSystem.files.size, plainCopies()]).toEqual([3, []]);
});
