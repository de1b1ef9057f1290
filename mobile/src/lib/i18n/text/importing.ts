import { IMPORTS_MAX } from '@cengia/core/imports';

import { defineText } from './define';

export const importing = defineText({
  en: {
    title: 'Bring your history',
    entryDetail: 'From a spreadsheet, a list or your watch',
    headline: 'Years of climbs, in one go',
    message:
      'Files are read on this phone, and never leave it. You check everything before it is saved.',
    choose: 'Choose files',
    chooseDetail: 'Excel or CSV, recordings as GPX, FIT or TCX, or an export from Strava or Cengia',
    paste: 'Paste a list',
    pasteDetail: 'From your notes, with a climb on each line',
    tick: 'Tick routes',
    tickDetail: 'For those that you did, whenever it was',
    limits: 'Up to {{rows, number}} rows and {{recordings, number}} recordings at a time.',
    list: 'Your list',
    example: '2019\nTridentina, 14 July, with Anna\nLipella, August',
    pasteHint:
      'Write it as you like. A year on a line of its own holds for the lines below it. Rows copied from a spreadsheet work too.',
    pasted: 'Pasted list',
    readList: 'Read the list',
    reading: 'Looking for your climbs',
    andMore_one: '{{name}} and {{count}} more',
    andMore_other: '{{name}} and {{count, number}} more',
    unreadable: 'Those files could not be opened. Try again.',
    fault: {
      empty: 'It is empty.',
      damaged: 'It is damaged or cut short. Save or download it again.',
      too_large: 'It is too large. Split it, or leave out what is not needed.',
      too_many_rows: 'An import takes {{rows, number}} rows at most. Bring it in parts.',
      too_many_recordings:
        'An import takes {{recordings, number}} recordings at most. These are too many, so bring them in parts.',
      inner_zip:
        'It is a zip that is too large or too deep inside another. Unpack that, and choose this one.',
      other_spreadsheet: 'Save it as XLSX or CSV, with no password, and choose that.',
      other_format: 'Cengia cannot read this kind of file.',
      newer_export: 'It is from a newer Cengia. Update the app first.',
    },
    past: 'Earlier imports',
    climbs_one: '{{count}} climb',
    climbs_other: '{{count, number}} climbs',
    undo: 'Undo',
    undoNamed: 'Undo {{name}}',
    undoTitle: 'Undo this import?',
    undoMessage:
      'Its climbs leave your logbook, with whatever you have changed in them since. Routes that you had ticked before stay ticked.',
    undone: 'The import is undone',
    write: {
      createImport: 'Import',
      importClimbs: 'Imported climbs',
      undoImport: 'Undoing of an import',
    },
    refusal: { too_many_imports: `A logbook takes at most ${IMPORTS_MAX} imports` },
  },
  it: {
    title: 'Porta il tuo storico',
    entryDetail: 'Da un foglio di calcolo, un elenco o dall’orologio',
    headline: 'Anni di salite, in una volta sola',
    message:
      'I file vengono letti su questo telefono e non lo lasciano mai. Controlli tutto prima di salvare.',
    choose: 'Scegli i file',
    chooseDetail: 'Excel o CSV, registrazioni GPX, FIT o TCX, o un’esportazione di Strava o Cengia',
    paste: 'Incolla un elenco',
    pasteDetail: 'Dai tuoi appunti, con una salita per riga',
    tick: 'Spunta le ferrate',
    tickDetail: 'Per quelle che hai fatto, non importa quando',
    limits: 'Fino a {{rows, number}} righe e {{recordings, number}} registrazioni alla volta.',
    list: 'Il tuo elenco',
    example: '2019\nTridentina, 14 luglio, con Anna\nLipella, agosto',
    pasteHint:
      'Scrivilo come vuoi. Un anno da solo su una riga vale per quelle sotto. Vanno bene anche righe copiate da un foglio di calcolo.',
    pasted: 'Elenco incollato',
    readList: 'Leggi l’elenco',
    reading: 'Cerco le tue salite',
    andMore_one: '{{name}} e un altro',
    andMore_other: '{{name}} e altri {{count, number}}',
    unreadable: 'Non è stato possibile aprire i file. Riprova.',
    fault: {
      empty: 'È vuoto.',
      damaged: 'È danneggiato o incompleto. Salvalo o scaricalo di nuovo.',
      too_large: 'È troppo grande. Dividilo, o togli ciò che non serve.',
      too_many_rows:
        'Un’importazione accetta al massimo {{rows, number}} righe. Portalo in più parti.',
      too_many_recordings:
        'Un’importazione accetta al massimo {{recordings, number}} registrazioni. Queste sono troppe: portale in più parti.',
      inner_zip:
        'È uno zip troppo grande o troppo annidato in un altro. Estrai quello, e scegli questo.',
      other_spreadsheet: 'Salvalo come XLSX o CSV, senza password, e scegli quello.',
      other_format: 'Cengia non sa leggere questo tipo di file.',
      newer_export: 'Viene da una versione più recente di Cengia. Prima aggiorna l’app.',
    },
    past: 'Importazioni precedenti',
    climbs_one: '{{count}} salita',
    climbs_other: '{{count, number}} salite',
    undo: 'Revoca',
    undoNamed: 'Revoca {{name}}',
    undoTitle: 'Revocare questa importazione?',
    undoMessage:
      'Le sue salite escono dal diario, con tutto ciò che vi hai modificato. Le ferrate che avevi già spuntato restano spuntate.',
    undone: 'Importazione revocata',
    write: {
      createImport: 'Importazione',
      importClimbs: 'Salite importate',
      undoImport: 'Revoca di un’importazione',
    },
    refusal: { too_many_imports: `Un diario accetta al massimo ${IMPORTS_MAX} importazioni` },
  },
  de: {
    title: 'Touren übernehmen',
    entryDetail: 'Aus einer Tabelle, einer Liste oder von der Uhr',
    headline: 'Viele Jahre auf einmal',
    message:
      'Dateien werden auf diesem Handy gelesen und verlassen es nie. Du prüfst alles, bevor es gespeichert wird.',
    choose: 'Dateien wählen',
    chooseDetail:
      'Excel oder CSV, Aufzeichnungen als GPX, FIT oder TCX, oder ein Export von Strava oder Cengia',
    paste: 'Liste einfügen',
    pasteDetail: 'Aus deinen Notizen, eine Begehung pro Zeile',
    tick: 'Steige abhaken',
    tickDetail: 'Für alle, die du gemacht hast, egal wann',
    limits: 'Bis zu {{rows, number}} Zeilen und {{recordings, number}} Aufzeichnungen auf einmal.',
    list: 'Deine Liste',
    example: '2019\nDrachenwand, 14. Juli, mit Anna\nKönigsjodler, August',
    pasteHint:
      'Schreib sie, wie du magst. Ein Jahr in einer eigenen Zeile gilt für die Zeilen darunter. Auch Zeilen aus einer Tabelle gehen.',
    pasted: 'Eingefügte Liste',
    readList: 'Liste lesen',
    reading: 'Deine Begehungen werden gesucht',
    andMore_one: '{{name}} und eine weitere',
    andMore_other: '{{name}} und {{count, number}} weitere',
    unreadable: 'Die Dateien ließen sich nicht öffnen. Versuch es noch einmal.',
    fault: {
      empty: 'Die Datei ist leer.',
      damaged: 'Die Datei ist beschädigt oder unvollständig. Speichere oder lade sie neu.',
      too_large: 'Die Datei ist zu groß. Teile sie, oder lass Unnötiges weg.',
      too_many_rows: 'Ein Import fasst höchstens {{rows, number}} Zeilen. Übernimm sie in Teilen.',
      too_many_recordings:
        'Ein Import fasst höchstens {{recordings, number}} Aufzeichnungen. Das sind zu viele. Übernimm sie in Teilen.',
      inner_zip:
        'Dieses Zip ist zu groß oder steckt zu tief in einem anderen. Entpacke jenes, und wähle dann dieses.',
      other_spreadsheet:
        'Speichere die Datei als XLSX oder CSV, ohne Passwort, und wähle dann diese.',
      other_format: 'Cengia kann diese Art von Datei nicht lesen.',
      newer_export: 'Die Datei stammt aus einem neueren Cengia. Aktualisiere zuerst die App.',
    },
    past: 'Frühere Importe',
    climbs_one: '{{count}} Begehung',
    climbs_other: '{{count, number}} Begehungen',
    undo: 'Zurücknehmen',
    undoNamed: '{{name}} zurücknehmen',
    undoTitle: 'Diesen Import zurücknehmen?',
    undoMessage:
      'Seine Begehungen verschwinden aus deinem Tourenbuch, samt deinen späteren Änderungen daran. Was du vorher abgehakt hattest, bleibt abgehakt.',
    undone: 'Der Import ist zurückgenommen',
    write: {
      createImport: 'Import',
      importClimbs: 'Importierte Begehungen',
      undoImport: 'Rücknahme eines Imports',
    },
    refusal: { too_many_imports: `Ein Tourenbuch fasst höchstens ${IMPORTS_MAX} Importe` },
  },
});
