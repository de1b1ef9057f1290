import { keptSize, type Size } from '@cengia/core/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

/** The addresses of the photos that the member picks, in the cache. None if they cancel. */
export async function pickFromLibrary(limit: number): Promise<string[] | 'denied' | 'failed'> {
  try {
    // The system's picker needs no permission, so none is asked for.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });

    return assets?.map(({ uri }) => uri) ?? [];
  } catch {
    const permission = await getMediaLibraryPermissionsAsync().catch(() => null);

    return permission?.status === PermissionStatus.DENIED ? 'denied' : 'failed';
  }
}

/** What the picker handed back after Android had ended the app. It tells only once. */
export async function pickedWhileGone(): Promise<string[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;

  return assets?.map(({ uri }) => uri) ?? [];
}

/** Makes of any photo that the phone can read, HEIC too, an upright JPEG of the size we keep. */
export async function convertPhoto(uri: string): Promise<Size & { uri: string }> {
  const context = ImageManipulator.manipulate(uri);

  try {
    // Measured once it is upright: the picker's figures can be zero, or those of a turned photo.
    const original = await context.renderAsync();
    const size = keptSize(original);
    if (size.width < original.width || size.height < original.height) context.resize(size);
    original.release();

    const image = await context.renderAsync();

    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}
