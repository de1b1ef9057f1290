import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { putInCache } from './documents';
import { codedError } from './module';

/** A pretend picture's file holds just this, as JSON. */
export interface Picture {
  format: string;
  width: number;
  height: number;
  /** The phone has only a thumbnail of it, and no signal. */
  onlyInCloud?: boolean;
}

function resultOf(pictures: Picture[]): object {
  const assets = pictures.map((picture) => ({
    uri: putInCache(`ImagePicker/${randomUUID()}.${picture.format}`, JSON.stringify(picture)),
  }));

  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

/** ImagePickerModule.swift and .kt. Both hand over the original file, whatever its format. */
export class FakeImagePicker {
  /** What the person picks. None is a cancel. */
  choice: Picture[] = [];
  /** What they picked while Android had ended the app. */
  pending: Picture[] = [];
  permission: 'undetermined' | 'denied' = 'undetermined';

  async launchImageLibraryAsync(): Promise<object> {
    if (this.permission === 'denied' || this.choice.some(({ onlyInCloud }) => onlyInCloud)) {
      throw codedError('ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image');
    }

    return resultOf(this.choice);
  }

  async getPendingResultAsync(): Promise<object | null> {
    return this.pending.length > 0 ? resultOf(this.pending.splice(0)) : null;
  }

  async getMediaLibraryPermissionsAsync(): Promise<object> {
    return { status: this.permission, granted: false };
  }
}

function rendered(picture: Picture): object {
  return {
    ...picture,
    release: () => undefined,
    async saveAsync({ format }: { format: string }) {
      const text = JSON.stringify({ ...picture, format });

      return { ...picture, uri: putInCache(`ImageManipulator/${randomUUID()}`, text) };
    },
  };
}

export const fakeImageManipulator = {
  manipulate(uri: string): object {
    const picture = JSON.parse(new File(uri).textSync()) as Picture;

    return {
      resize: (size: object) => Object.assign(picture, size),
      renderAsync: async () => rendered({ ...picture }),
      release: () => undefined,
    };
  },
};
