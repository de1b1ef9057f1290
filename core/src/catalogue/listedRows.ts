import at from './data/listed/at.json';
import ch from './data/listed/ch.json';
import de from './data/listed/de.json';
import fr from './data/listed/fr.json';
import it from './data/listed/it.json';
import si from './data/listed/si.json';
import type { ListedRow } from './schema';

export const listedRows = [it, at, ch, de, fr, si].flat() as ListedRow[];

/** In the order of `bundledRoutes`. */
export const bundledIds = listedRows.map(({ id }) => id);
