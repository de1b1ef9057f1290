const en = {
  tagline: 'Via ferrata routes, your logbook and your friends, with or without a signal.',
  operator: 'Operator',
  legal: { terms: 'Terms', privacy: 'Privacy', deletion: 'Delete account', contact: 'Contact' },
  open: 'Open in Cengia',
  needsApp: 'You need the Cengia app on this phone.',
  getApp: 'Get the app:',
  credit: 'Route data © OpenStreetMap contributors and other open sources',
  listBy: (owner: string) => `A list by ${owner}`,
  routeCount: (count: number) => (count === 1 ? '1 route' : `${count} routes`),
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
  getApp: 'Scarica l’app:',
  credit: 'Dati delle ferrate © contributori di OpenStreetMap e altre fonti aperte',
  listBy: (owner) => `Una lista di ${owner}`,
  routeCount: (count) => (count === 1 ? '1 ferrata' : `${count} ferrate`),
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
  getApp: 'Hol dir die App:',
  credit: 'Steigdaten © OpenStreetMap-Mitwirkende und weitere offene Quellen',
  listBy: (owner) => `Eine Liste von ${owner}`,
  routeCount: (count) => (count === 1 ? '1 Steig' : `${count} Steige`),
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
