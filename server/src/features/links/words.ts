const en = {
  tagline: 'Via ferrata routes, your logbook and your friends, with or without a signal.',
  operator: 'Operator',
  legal: { terms: 'Terms', privacy: 'Privacy', deletion: 'Delete account', contact: 'Contact' },
  open: 'Open in Cengia',
  needsApp: 'You need the Cengia app on this phone.',
  notRecorded: 'Not recorded',
  gain: 'Gain',
  top: 'Highest point',
  length: 'Length',
  closed: 'Closed',
  retired: 'No longer in the catalogue',
  routeNote: 'Figures are for the route itself, without approach and descent.',
  credit: 'Route data © OpenStreetMap contributors and other open sources',
  listBy: (owner: string) => `A list by ${owner}`,
  routeCount: (count: number) => (count === 1 ? '1 route' : `${count} routes`),
  andMore: (count: number) => `And ${count} more in the app`,
  invitedTo: (owner: string) => `You are invited to ${owner}’s group`,
  memberCount: (count: number) => (count === 1 ? '1 member' : `${count} members`),
  groupFull: 'Group full',
  outingInvite: {
    title: 'You are invited to an outing',
    description: 'Join it in the app to see where and when.',
  },
  notFound: {
    title: 'Not found',
    description: 'The link may be mistyped, or what it led to is gone.',
  },
  privateList: {
    title: 'This list is private',
    description: 'Its owner has not shared it. If it is yours, open it in the app.',
  },
  finishSignIn: {
    title: 'One more tap',
    description: 'Open Cengia to finish signing in.',
  },
};

export type Words = typeof en;

const it: Words = {
  tagline: 'Le ferrate, il tuo diario e i tuoi amici, anche senza segnale.',
  operator: 'Gestore',
  legal: { terms: 'Termini', privacy: 'Privacy', deletion: 'Elimina account', contact: 'Contatti' },
  open: 'Apri in Cengia',
  needsApp: 'Serve l’app Cengia su questo telefono.',
  notRecorded: 'Non rilevato',
  gain: 'Dislivello',
  top: 'Quota massima',
  length: 'Sviluppo',
  closed: 'Chiusa',
  retired: 'Non più in catalogo',
  routeNote: 'I dati si riferiscono alla sola ferrata, senza avvicinamento e discesa.',
  credit: 'Dati delle ferrate © contributori di OpenStreetMap e altre fonti aperte',
  listBy: (owner) => `Una lista di ${owner}`,
  routeCount: (count) => (count === 1 ? '1 ferrata' : `${count} ferrate`),
  andMore: (count) => (count === 1 ? 'E un’altra nell’app' : `E altre ${count} nell’app`),
  invitedTo: (owner) => `Hai un invito per il gruppo di ${owner}`,
  memberCount: (count) => (count === 1 ? '1 membro' : `${count} membri`),
  groupFull: 'Gruppo al completo',
  outingInvite: {
    title: 'Hai un invito per un’uscita',
    description: 'Unisciti dall’app per vedere dove e quando.',
  },
  notFound: {
    title: 'Non trovato',
    description: 'Il link potrebbe essere sbagliato, oppure il contenuto non c’è più.',
  },
  privateList: {
    title: 'Questa lista è privata',
    description: 'Chi l’ha creata non l’ha condivisa. Se è tua, aprila nell’app.',
  },
  finishSignIn: {
    title: 'Ancora un tocco',
    description: 'Apri Cengia per completare l’accesso.',
  },
};

const de: Words = {
  tagline: 'Klettersteige, dein Tourenbuch und deine Freunde, auch ohne Empfang.',
  operator: 'Betreiber',
  legal: {
    terms: 'Bedingungen',
    privacy: 'Datenschutz',
    deletion: 'Konto löschen',
    contact: 'Kontakt',
  },
  open: 'In Cengia öffnen',
  needsApp: 'Du brauchst die Cengia-App auf diesem Handy.',
  notRecorded: 'Nicht erfasst',
  gain: 'Aufstieg',
  top: 'Höchster Punkt',
  length: 'Länge',
  closed: 'Gesperrt',
  retired: 'Nicht mehr im Katalog',
  routeNote: 'Die Angaben gelten für den Steig selbst, ohne Zu- und Abstieg.',
  credit: 'Steigdaten © OpenStreetMap-Mitwirkende und weitere offene Quellen',
  listBy: (owner) => `Eine Liste von ${owner}`,
  routeCount: (count) => (count === 1 ? '1 Steig' : `${count} Steige`),
  andMore: (count) => `Und ${count} mehr in der App`,
  invitedTo: (owner) => `Du bist in die Gruppe von ${owner} eingeladen`,
  memberCount: (count) => (count === 1 ? '1 Mitglied' : `${count} Mitglieder`),
  groupFull: 'Gruppe voll',
  outingInvite: {
    title: 'Du bist zu einer Tour eingeladen',
    description: 'Tritt ihr in der App bei, um Ort und Zeit zu sehen.',
  },
  notFound: {
    title: 'Nicht gefunden',
    description: 'Der Link ist vielleicht falsch geschrieben, oder sein Ziel gibt es nicht mehr.',
  },
  privateList: {
    title: 'Diese Liste ist privat',
    description: 'Sie wurde nicht geteilt. Wenn sie dir gehört, öffne sie in der App.',
  },
  finishSignIn: {
    title: 'Nur noch ein Schritt',
    description: 'Öffne Cengia, um die Anmeldung abzuschließen.',
  },
};

export const WORDS = { en, it, de };

export type Language = keyof typeof WORDS;
