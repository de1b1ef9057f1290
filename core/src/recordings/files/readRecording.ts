import { FileFault, textOf } from '../../importing';
import { GpxReader, type Recording, rootOf } from '../../tracks';
import { withoutCloseFixes } from '../trace';
import { isFit } from './fitPieces';
import { readFit } from './readFit';
import { TCX_ROOT, TcxReader } from './tcxReader';

const BEGINNING_LENGTH = 16_384;
const TEXT_AT_ONCE = 128 * 1024;

/** Reads GPX, FIT or TCX, whatever the file is called. `breathe` is awaited between its pieces. */
export async function readRecording(
  bytes: Uint8Array,
  breathe?: () => Promise<void>,
): Promise<Recording> {
  if (isFit(bytes)) return readFit(bytes, breathe);

  const text = textOf(bytes).trimStart();
  const root = rootOf(text.slice(0, BEGINNING_LENGTH));
  if (root !== 'gpx' && root !== TCX_ROOT) throw new FileFault(text ? 'other_format' : 'empty');

  const reader = root === 'gpx' ? new GpxReader(withoutCloseFixes) : new TcxReader();

  for (let at = 0; at < text.length; at += TEXT_AT_ONCE) {
    reader.write(text.slice(at, at + TEXT_AT_ONCE));
    await breathe?.();
  }

  return reader.finishRecording();
}
