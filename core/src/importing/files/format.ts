import type { Exported } from '../belongings/exported';
import type { FoundClimb } from '../found';
import type { Table } from '../tables/table';
import type { FileFaultCode } from './fault';

/** Tables wait for their columns to be chosen. Other files give their climbs at once. */
interface Contents {
  tables?: Table[];
  climbs?: FoundClimb[];
  exported?: Exported;
}

/** One kind of file that an import reads. It sees names and bytes with any gzip taken off. */
export interface Format {
  /** The names of picked files that it reads. */
  names?: RegExp;
  /** The paths that it reads in an archive, which holds much else. */
  inArchives?: RegExp;
  maxBytes: number;
  /** How many such files an import takes. If there are more, none of them is even unpacked. */
  limit?: { files: number; fault: FileFaultCode };
  /** Throws a `FileFault` to say why it cannot. Long work awaits `breathe`, where it can be ended. */
  read: (
    bytes: Uint8Array,
    file: string,
    breathe: () => Promise<void>,
  ) => Contents | Promise<Contents>;
}
