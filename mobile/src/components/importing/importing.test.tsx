import { native } from '@test/native';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';

import { files } from '@/src/lib/device/files';

it('reads a file from the phone’s picker, and keeps no copy of it', async () => {
  await launchApp('/import', { member: ADA, services: { files } });
  native.ExpoDocumentPicker.choice = { name: 'notes.txt', text: 'Pisciadù, 14 July 2019' };

  fireEvent.press(await screen.findByRole('button', { name: 'Choose files' }));

  expect(await screen.findByText(TRIDENTINA.name)).toBeOnTheScreen();
  expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
});
