import at from './data/measured/at.json';
import ch from './data/measured/ch.json';
import de from './data/measured/de.json';
import fr from './data/measured/fr.json';
import it from './data/measured/it.json';
import si from './data/measured/si.json';
import type { MeasuredRow } from './schema';

export const measuredRows = [it, at, ch, de, fr, si].flat() as MeasuredRow[];
