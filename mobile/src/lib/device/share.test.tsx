import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { files, SHARED_FOLDER } from './files';
import { share } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sheet = jest.spyOn(Share, 'share');

const LINK = { title: 'Tridentina', url: 'https://cengia.example/route/it-brigata-tridentina' };
const GPX = { name: 'tridentina.gpx', mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };

it('gives the other app a link once, where its platform looks for it', async () => {
  sheet.mockResolvedValueOnce({ action: Share.sharedAction });

  await share.link(LINK);

  expect(sheet.mock.lastCall?.[0]).toMatchObject(
    Platform.OS === 'ios'
      ? { message: LINK.title, url: LINK.url }
      : { message: `${LINK.title}\n${LINK.url}` },
  );
});

it('does not take a closed sheet for a failure', async () => {
  sheet.mockResolvedValueOnce({ action: Share.dismissedAction });

  await expect(share.text('46.55, 11.83')).resolves.toBeUndefined();
  expect(sheet).toHaveBeenLastCalledWith({ message: '46.55, 11.83' });
});

it('hands over a file with its type, in the place of an earlier one', async () => {
  await share.file({ ...GPX, text: 'an older and longer track' });
  await share.file({ ...GPX, text: 'a track' });

  const file = new File(Paths.cache, SHARED_FOLDER, GPX.name);
  expect(await file.text()).toBe('a track');
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: GPX.mimeType, UTI: GPX.uti }),
  );
});

it('writes a stream piece by piece, and keeps nothing of one that breaks off', async () => {
  const file = new File(Paths.cache, SHARED_FOLDER, GPX.name);

  await share.stream(GPX, async (write) =>
    [[1, 2], [3]].forEach((bytes) => write(new Uint8Array(bytes))),
  );
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);

  await expect(share.stream(GPX, () => Promise.reject(new Error('Full')))).rejects.toThrow('Full');
  expect(file.exists).toBe(false);
});

it('leaves no shared file behind once the cache is cleared', async () => {
  await share.file({ ...GPX, text: 'a track' });
  const file = new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
  expect(file.exists).toBe(true);

  await files.clearCache();

  expect(file.exists).toBe(false);
});

it('rejects when the sheet cannot open', async () => {
  const busy = new Error('Another share request is being processed now');
  jest.mocked(shareAsync).mockRejectedValueOnce(busy);
  sheet.mockRejectedValueOnce(busy);

  await expect(share.file({ ...GPX, text: 'a track' })).rejects.toBe(busy);
  await expect(share.link(LINK)).rejects.toBe(busy);
});
