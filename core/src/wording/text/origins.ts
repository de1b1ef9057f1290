import { defineText } from '../../languages';

export const origins = defineText({
  en: {
    title: 'Where the facts come from',
    ask: '{{figure}}. Where it comes from',
    name: {
      edited: 'Set by a moderator',
      listed: 'From open data',
      reported: 'Reported',
      measured: 'Measured',
      modelLabelled: 'Model-labelled',
      estimated: 'Estimated',
    },
    meaning: {
      edited: 'Entered or accepted by Cengia’s moderators.',
      listed: 'From a trail register, OpenStreetMap or a terrain model.',
      reported: 'Read by a language model in published descriptions of the route.',
      measured: 'Worked out from OpenStreetMap and a terrain model.',
      modelLabelled: 'Supplied by a language model, where no open source has it.',
      estimated: 'Worked out from other facts, and confirmed by no report. It can be well out.',
    },
    unchecked: 'Cengia has not checked the catalogue on the ground.',
    reading: 'Further reading',
    noBrowser: 'The page could not be opened',
  },
  it: {
    title: 'Da dove vengono i dati',
    ask: '{{figure}}. Da dove viene',
    name: {
      edited: 'Da un moderatore',
      listed: 'Da dati aperti',
      reported: 'Dalle relazioni',
      measured: 'Misurato',
      modelLabelled: 'Assegnato da un modello',
      estimated: 'Stimato',
    },
    meaning: {
      edited: 'Inserito o accettato dai moderatori di Cengia.',
      listed: 'Da un catasto dei sentieri, da OpenStreetMap o da un modello del terreno.',
      reported: 'Letto da un modello linguistico in relazioni pubblicate.',
      measured: 'Ricavato da OpenStreetMap e da un modello del terreno.',
      modelLabelled: 'Fornito da un modello linguistico, dove nessuna fonte aperta lo riporta.',
      estimated: 'Ricavato da altri dati, senza conferma nelle relazioni. Può sbagliare di molto.',
    },
    unchecked: 'Cengia non ha verificato il catalogo sul posto.',
    reading: 'Per approfondire',
    noBrowser: 'Impossibile aprire la pagina',
  },
  de: {
    title: 'Woher die Angaben stammen',
    ask: '{{figure}}. Woher das stammt',
    name: {
      edited: 'Von der Moderation',
      listed: 'Aus offenen Daten',
      reported: 'Aus Berichten',
      measured: 'Gemessen',
      modelLabelled: 'Von einem Modell zugeordnet',
      estimated: 'Geschätzt',
    },
    meaning: {
      edited: 'Von der Cengia-Moderation eingetragen oder angenommen.',
      listed: 'Aus einem Wegeregister, OpenStreetMap oder einem Geländemodell.',
      reported: 'Von einem Sprachmodell aus veröffentlichten Beschreibungen gelesen.',
      measured: 'Aus OpenStreetMap und einem Geländemodell berechnet.',
      modelLabelled: 'Von einem Sprachmodell ergänzt, wo keine offene Quelle es nennt.',
      estimated:
        'Aus anderen Angaben abgeleitet und von keinem Bericht bestätigt. Es kann deutlich abweichen.',
    },
    unchecked: 'Cengia hat den Katalog nicht vor Ort geprüft.',
    reading: 'Zum Weiterlesen',
    noBrowser: 'Die Seite ließ sich nicht öffnen',
  },
});
