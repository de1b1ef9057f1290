import { LIST_NOTE_MAX } from '@cengia/core/lists';

import { Refusal } from '../../http/refusal';
import { joinTexts } from '../../records/joinTexts';

/** Room for several members who all wrote with no signal. The next to edit it must shorten it. */
const JOINED_NOTE_MAX = 5 * LIST_NOTE_MAX;

type Note = string | null;

function linesOf(note: Note): string[] {
  return note?.split('\n').filter(Boolean) ?? [];
}

/** A whole group edits one note, and an edit takes away only what its writer has seen. */
export function withUnseenLines(
  written: Note,
  { seen, current }: { seen: Note; current: Note },
): Note {
  const known = new Set([...linesOf(seen), ...linesOf(written)]);
  const unseen = linesOf(current).filter((line) => !known.has(line));
  if (unseen.length === 0) return written;

  const joined = joinTexts(written, unseen.join('\n'));
  if (joined.length <= JOINED_NOTE_MAX) return joined;

  throw new Refusal(409, 'note_full', 'Others have filled this note meanwhile');
}
