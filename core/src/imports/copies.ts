// What comes back from an export needs a new id, since the old one may be another account's, or
// spent. It keeps the old one's end, by which any later import knows it, in whichever account.

const MARK_LENGTH = 12;

/** The same for a record and all its copies. */
export function markOf(id: string): string {
  return id.slice(-MARK_LENGTH);
}

export function copyId(original: string, newId: string): string {
  return newId.slice(0, -MARK_LENGTH) + markOf(original);
}
