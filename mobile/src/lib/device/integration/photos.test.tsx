import { native } from '@test/native';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { memoryDatabases, memorySecrets } from '@test/support/memoryDevice';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import { files } from '@/src/lib/device/files';

const FORM = `/route/${TRIDENTINA.id}/check-in`;
const HEIC = { format: 'heic', width: 3024, height: 4032 };

const folder = files.folder(`member-${ADA.id}`);

async function addPhotos(services = {}): Promise<void> {
  await launchApp(FORM, { member: ADA, services: { files, ...services } });
  fireEvent.press(await screen.findByText('Add photos'));
}

it("keeps a picked HEIC as a JPEG of 2,048 px in the member's folder", async () => {
  native.ExponentImagePicker.choice = [HEIC];
  await addPhotos();
  await screen.findByText('Photos · 1 of 5');

  const [name = ''] = await folder.names();
  const kept = await new File(String(await folder.uriOf(name))).text();

  expect(JSON.parse(kept)).toEqual({ format: 'jpeg', width: 1536, height: 2048 });
});

it('explains a photo that is only in the cloud', async () => {
  native.ExponentImagePicker.choice = [{ ...HEIC, onlyInCloud: true }];
  await addPhotos();

  expect(await screen.findByText(/only in the cloud need a signal/)).toBeOnTheScreen();
});

it('explains a denial, and leads to the settings', async () => {
  native.ExponentImagePicker.permission = 'denied';
  await addPhotos();

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  await screen.findByText('Add photos');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('reopens the form with what was picked after the system ended the app', async () => {
  const phone = { files, databases: memoryDatabases(), secrets: memorySecrets() };
  await addPhotos(phone);
  await screen.unmountAsync();

  native.ExponentImagePicker.pending = [HEIC, HEIC];
  await launchApp('/', { services: phone });

  expect(await screen.findByText('Photos · 2 of 5')).toBeOnTheScreen();
});
