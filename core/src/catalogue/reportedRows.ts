import at from './data/reported/at.json';
import ch from './data/reported/ch.json';
import de from './data/reported/de.json';
import fr from './data/reported/fr.json';
import it from './data/reported/it.json';
import si from './data/reported/si.json';
import type { ReportedRow } from './schema';

export const reportedRows = [it, at, ch, de, fr, si].flat() as ReportedRow[];
