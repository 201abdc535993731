import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchPhone, press } from '../../../test/phone';

test('a contact is called from the list, and a device with no mail app says so', async () => {
  await launchPhone({ seed: (draft) => draft.create('contact', { name: 'Ada', phone: '020 7946 0958', email: 'ada@example.com' }) });
  Linking.openURL.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await press('Contacts', 'tab');
  await press('Call Ada');
  await press('E-mail Ada');
  expect(Linking.openURL.mock.calls).toEqual([['tel:02079460958'], ['mailto:ada@example.com']]);
  expect(await screen.findByText('No mail account configured')).toBeOnTheScreen();
});
