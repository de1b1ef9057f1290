import { type Photo, photoApi } from '@cengia/core/photos';

import type { Account } from '@/src/lib/auth/account';
import { photoFileName } from '@/src/lib/photos/fileName';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const TRIES = 3;

/** A hut Wi-Fi's login page comes with a 200 too. */
function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** Finds a member's photos: on the phone, or else on the server. */
export class PhotoSource {
  /** Asked once for all the photos, and none is downloaded after it. */
  private givingUp: Promise<void> | undefined;

  constructor(
    private readonly account: Account,
    private readonly signal: AbortSignal,
    /** Awaited before any photo is left out. Abort the signal in it to give up the export. */
    private readonly onUnreachable: () => Promise<void>,
  ) {}

  /** Null if it is not to be had. */
  async bytesOf({ id, mediaId, status }: Photo): Promise<Uint8Array | null> {
    const kept = await this.account.store.folder.bytesOf(photoFileName(id));
    // The server gives out no others.
    if (kept || (status !== 'visible' && status !== 'private')) return kept;

    for (let tried = 0; tried < TRIES && !this.givingUp; tried += 1) {
      const bytes = await this.download(mediaId).catch(() => null);
      if (bytes && isJpeg(bytes)) return bytes;
    }

    if (!this.signal.aborted) await (this.givingUp ??= this.onUnreachable());

    return null;
  }

  private async download(mediaId: string): Promise<Uint8Array> {
    const reply = await this.account.call(
      photoApi.file,
      { params: { mediaId }, query: { size: 'full' } },
      { responseType: 'arraybuffer', signal: this.signal, timeout: DOWNLOAD_TIMEOUT_MS },
    );

    return new Uint8Array(reply as ArrayBuffer);
  }
}
