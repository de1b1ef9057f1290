import type { Size } from '@cengia/core/photos';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import { convertPhoto, pickFromLibrary } from './photoLibrary';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const launch = jest.mocked(launchImageLibraryAsync);

describe('picking', () => {
  it('gives the chosen photos, and none after a cancel, with no word of permissions', async () => {
    const assets = [{ uri: 'file:///cache/IMG_1.heic', width: 0, height: 0 }];
    launch.mockResolvedValueOnce({ canceled: false, assets });
    launch.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await pickFromLibrary(3)).toEqual(['file:///cache/IMG_1.heic']);
    expect(await pickFromLibrary(1)).toEqual([]);

    expect(launch.mock.calls).toMatchObject([
      [{ allowsMultipleSelection: true, selectionLimit: 3 }],
      [{ allowsMultipleSelection: false, selectionLimit: 1 }],
    ]);
    expect(getMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['ERR_FAILED_TO_READ_IMAGE', PermissionStatus.DENIED, 'denied'],
    ['ERR_FAILED_TO_READ_IMAGE', PermissionStatus.UNDETERMINED, 'failed'],
    ['ERR_FAILED_TO_WRITE_FILE', PermissionStatus.GRANTED, 'failed'],
  ])('reads %s with access %s as %s', async (code, status, outcome) => {
    launch.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValueOnce({
      status,
      granted: status === PermissionStatus.GRANTED,
      canAskAgain: false,
      expires: 'never',
    });

    expect(await pickFromLibrary(5)).toBe(outcome);
  });
});

describe('converting', () => {
  /** Has the manipulator decode a photo of this size, or fail. Gives what is not yet released. */
  function decodeAs(upright: Size | null): Set<object> {
    const held = new Set<object>();
    let size = upright;

    function hold<Members extends object>(members: Members): Members {
      held.add(members);

      return { ...members, release: () => held.delete(members) };
    }

    const context = hold({
      resize: (to: Size) => (size = to),
      async renderAsync() {
        const rendered = size;
        if (!rendered) throw new Error('Could not load the image');

        return hold({
          ...rendered,
          saveAsync: async ({ format }: { format: string }) => ({ ...rendered, uri: format }),
        });
      },
    });

    jest
      .spyOn(ImageManipulator, 'manipulate')
      .mockReturnValue(context as unknown as ImageManipulatorContext);

    return held;
  }

  it.each([
    [3024, 4032, 1536, 2048],
    [16_000, 3000, 2048, 384],
    [640, 480, 640, 480],
  ])('makes of %i×%i a JPEG of %i×%i', async (fromWidth, fromHeight, width, height) => {
    const held = decodeAs({ width: fromWidth, height: fromHeight });

    expect(await convertPhoto('file:///cache/IMG_1.heic')).toEqual({ uri: 'jpeg', width, height });
    expect(held.size).toBe(0);
  });

  it('rejects a file that cannot be decoded, and frees its memory', async () => {
    const held = decodeAs(null);

    await expect(convertPhoto('file:///cache/broken.jpg')).rejects.toThrow('Could not load');
    expect(held.size).toBe(0);
  });
});
