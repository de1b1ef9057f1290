import type { FoundClimb } from '../found';
import type { Table } from '../tables/table';

/** Tables wait for their columns to be chosen. Other files give their climbs at once. */
export interface Contents {
  tables?: Table[];
  climbs?: FoundClimb[];
}

/** One kind of file that an import reads. It sees names and bytes with any gzip taken off. */
export interface Format {
  /** The names of picked files that it reads. */
  names: RegExp;
  /** The paths that it reads in an archive, which holds much else. */
  inArchives?: RegExp;
  /** Nothing more is wanted from an archive that holds such a file. */
  endsArchive?: true;
  maxBytes: number;
  /** Throws a `FileFault` to say why it cannot. */
  read: (bytes: Uint8Array, file: string) => Contents | Promise<Contents>;
}
