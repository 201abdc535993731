import { keychain } from 'react-native-keychain';
import { connect } from './connection';
import { openStore } from './openStore';

test.each(['keystore', 'entry'])('a read that stumbles over the %s costs the store nothing', async (stumble) => {
  const first = await connect(`${stumble}.sqlite`);
  await first.all(`CREATE TABLE cases AS SELECT 'Smith v. Roe' AS title`);
  await first.close();
  await expect(first.all('SELECT 1')).rejects.toThrow('closed');

  keychain.stumbles = stumble;
  await expect(connect(`${stumble}.sqlite`)).rejects.toThrow();
  expect(await (await connect(`${stumble}.sqlite`)).all('SELECT title FROM cases')).toEqual([{ title: 'Smith v. Roe' }]);
});

test('a save waits until the drive has emptied its cache, which iOS does only when asked', async () => {
  const store = await openStore(await connect('durable.sqlite'));
  const settings = await store.write((draft) => draft.get('SELECT * FROM pragma_synchronous, pragma_fullfsync'));
  expect(settings).toEqual({ synchronous: 2, fullfsync: 1 });
});
