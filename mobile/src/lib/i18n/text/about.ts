import { defineText } from './define';

export const about = defineText({
  en: {
    title: 'About Cengia',
    meaning: 'Say “CHEN-ja”: the ledge that a Dolomite via ferrata follows across a wall.',
    version: 'Version {{version}}',
    pages: 'Help and legal',
    contact: 'Contact',
    licence: 'Licence of the route data',
    trust: 'How far to trust the facts',
    unchecked: {
      title: 'Not checked on the ground',
      text: 'The catalogue was put together from open data, and nobody has checked its entries on the ground. Plan with a guidebook and local advice too.',
    },
    modelLabelled: {
      title: 'Some facts are model-labelled',
      text: 'An AI model read the days’ times, car parks and ways down in published pages. It also supplied most massifs, and some grades, features, names, places and closures. Each route’s page says which.',
    },
    figures: {
      title: 'Grades, heights and times',
      text: 'Grades err on the hard side. Heights come from terrain models, and some can be 100 m off. A time marked ≈ is an estimate.',
    },
    closures: {
      title: 'No closure does not mean open',
      text: 'A route can be closed or damaged without Cengia knowing of it.',
    },
    credits: 'Data credits',
    subject: { routes: 'Routes', places: 'Places', terrain: 'Terrain' },
    damage: {
      title: 'Data on this phone is damaged',
      message:
        'Reset it and sign in again: all that had reached the server comes back. Unsent changes and offline downloads may be lost.',
      repair: 'Reset the damaged data',
    },
    crash: {
      title: 'Something went wrong',
      message: 'What you saved is still on this phone, unsent changes included.',
    },
  },
  it: {
    title: 'Informazioni su Cengia',
    meaning: 'Il ripiano di roccia che una ferrata dolomitica segue attraverso la parete.',
    version: 'Versione {{version}}',
    pages: 'Aiuto e note legali',
    contact: 'Contatti',
    licence: 'Licenza dei dati delle ferrate',
    trust: 'Quanto fidarsi dei dati',
    unchecked: {
      title: 'Non verificati sul posto',
      text: 'Il catalogo nasce da dati aperti e nessuno ne ha verificato le voci sul posto. Per pianificare usa anche una guida e chiedi a chi conosce la zona.',
    },
    modelLabelled: {
      title: 'Alcuni dati sono assegnati da un modello',
      text: 'Un modello di IA ha ricavato tempi, parcheggi e discese da pagine pubblicate. Ha fornito anche gran parte dei gruppi montuosi e alcuni gradi, caratteristiche, nomi, luoghi e chiusure. La pagina di ogni ferrata dice quali.',
    },
    figures: {
      title: 'Gradi, quote e tempi',
      text: 'Nel dubbio vale il grado più alto. Le quote vengono da modelli del terreno e alcune possono sbagliare di 100 m. Un tempo segnato con ≈ è una stima.',
    },
    closures: {
      title: 'Nessuna chiusura non vuol dire aperta',
      text: 'Una ferrata può essere chiusa o danneggiata senza che Cengia lo sappia.',
    },
    credits: 'Fonti dei dati',
    subject: { routes: 'Ferrate', places: 'Luoghi', terrain: 'Terreno' },
    damage: {
      title: 'I dati sul telefono sono danneggiati',
      message:
        'Azzerali e accedi di nuovo: ritroverai tutto ciò che era arrivato al server. Potresti perdere le modifiche non inviate e i dati offline.',
      repair: 'Azzera i dati danneggiati',
    },
    crash: {
      title: 'Qualcosa è andato storto',
      message: 'Ciò che hai salvato è ancora sul telefono, comprese le modifiche non inviate.',
    },
  },
  de: {
    title: 'Über Cengia',
    meaning: 'Sprich „Tschendscha“: das Felsband, auf dem ein Dolomitensteig die Wand quert.',
    version: 'Version {{version}}',
    pages: 'Hilfe und Rechtliches',
    contact: 'Kontakt',
    licence: 'Lizenz der Steigdaten',
    trust: 'Wie verlässlich die Angaben sind',
    unchecked: {
      title: 'Nicht vor Ort geprüft',
      text: 'Der Katalog stammt aus offenen Daten, und niemand hat die Einträge vor Ort geprüft. Plane auch mit einem Führer und frag Ortskundige.',
    },
    modelLabelled: {
      title: 'Manches hat ein Modell zugeordnet',
      text: 'Ein KI-Modell hat Zeiten, Parkplätze und Abstiege veröffentlichten Seiten entnommen. Es hat auch die meisten Gebirgsgruppen ergänzt, dazu manche Grade, Merkmale, Namen, Orte und Sperren. Welche, steht bei jedem Steig.',
    },
    figures: {
      title: 'Grade, Höhen und Zeiten',
      text: 'Im Zweifel gilt der höhere Grad. Höhen stammen aus Geländemodellen, manche können um 100 m abweichen. Eine Zeit mit ≈ ist geschätzt.',
    },
    closures: {
      title: 'Keine Sperre heißt nicht offen',
      text: 'Ein Steig kann gesperrt oder beschädigt sein, ohne dass Cengia davon weiß.',
    },
    credits: 'Datenquellen',
    subject: { routes: 'Klettersteige', places: 'Orte', terrain: 'Gelände' },
    damage: {
      title: 'Daten auf dem Handy sind beschädigt',
      message:
        'Setz sie zurück und melde dich neu an: Was den Server erreicht hat, kommt wieder. Nicht gesendete Änderungen und Offline-Daten können verloren gehen.',
      repair: 'Daten zurücksetzen',
    },
    crash: {
      title: 'Etwas ist schiefgegangen',
      message: 'Was du gespeichert hast, ist noch auf dem Handy, auch nicht gesendete Änderungen.',
    },
  },
});
