import { defineText } from './define';

export const recordings = defineText({
  en: {
    add: 'Add the recording from your watch',
    formats: 'GPX, FIT or TCX. It stays on this phone',
    reading: 'Reading the recording…',
    taken: 'Filled in from your recording',
    fault: {
      elsewhere: 'That recording does not come near this route.',
      no_times: 'That file has no times, like a planned route. Choose the one that you recorded.',
      other_format: 'That is not a recording. Choose a GPX, FIT or TCX file.',
      not_whole: 'That recording does not follow the cable from its start to its exit.',
    },
  },
  it: {
    add: 'Aggiungi la registrazione dell’orologio',
    formats: 'GPX, FIT o TCX. Resta su questo telefono',
    reading: 'Leggo la registrazione…',
    taken: 'Compilato dalla registrazione',
    fault: {
      elsewhere: 'Quella registrazione non passa vicino a questa ferrata.',
      no_times: 'Quel file non ha orari, come un percorso pianificato. Scegli quello registrato.',
      other_format: 'Non è una registrazione. Scegli un file GPX, FIT o TCX.',
      not_whole: 'Quella registrazione non segue il cavo dall’attacco all’uscita.',
    },
  },
  de: {
    add: 'Aufzeichnung der Uhr hinzufügen',
    formats: 'GPX, FIT oder TCX. Sie bleibt auf diesem Handy',
    reading: 'Aufzeichnung wird gelesen…',
    taken: 'Aus der Aufzeichnung übernommen',
    fault: {
      elsewhere: 'Die Aufzeichnung kommt nicht in die Nähe dieses Steigs.',
      no_times: 'Die Datei hat keine Zeiten, wie eine geplante Tour. Wähle deine Aufzeichnung.',
      other_format: 'Das ist keine Aufzeichnung. Wähle eine GPX-, FIT- oder TCX-Datei.',
      not_whole: 'Die Aufzeichnung folgt dem Seil nicht vom Einstieg bis zum Ausstieg.',
    },
  },
});
