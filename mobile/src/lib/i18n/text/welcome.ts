import { defineText } from './define';

export const welcome = defineText({
  en: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    progress: 'Card {{number}} of {{total}}',
    find: {
      title: 'Find your next via ferrata',
      message: 'Wander over the map, or search by grade, region and height. Closures are marked.',
      fact: '{{routes, number}} routes, already on your phone',
    },
    log: {
      title: 'Log it with no signal',
      message: 'Check in at the hut with two taps. It is sent when you are back in range.',
      fact: 'Your logbook and lists work offline',
    },
    share: {
      title: 'Climb in good company',
      message: 'Share photos and tips, plan with your group, and see who has been out this week.',
      fact: 'Earn badges from your first climb',
    },
    signInTitle: 'Ready to clip in?',
    asGuest: 'Continue as a guest',
    import: {
      title: 'Which have you climbed?',
      message:
        'Tick the routes that you have already done. They count for your statistics and badges, but not for the rankings.',
      loggedNext: 'Your check-in follows next',
      noMatch: 'No route by that name',
      noMatchMessage: 'Try the mountain group, the town or the region.',
      none: 'Skip this step',
      add_one: 'Add {{count}} route',
      add_other: 'Add {{count}} routes',
      added_one: '{{count}} route is in your logbook',
      added_other: '{{count}} routes are in your logbook',
    },
  },
  it: {
    skip: 'Salta',
    next: 'Avanti',
    start: 'Inizia',
    progress: 'Scheda {{number}} di {{total}}',
    find: {
      title: 'Trova la prossima ferrata',
      message: 'Esplora la mappa o cerca per grado, regione e quota. Le chiusure sono segnalate.',
      fact: '{{routes, number}} ferrate, già sul tuo telefono',
    },
    log: {
      title: 'Registra anche senza campo',
      message: 'In rifugio bastano due tocchi. La salita viene inviata quando torna il segnale.',
      fact: 'Diario e liste funzionano offline',
    },
    share: {
      title: 'Sali in buona compagnia',
      message:
        'Condividi foto e consigli, pianifica col gruppo e scopri chi è salito in settimana.',
      fact: 'Distintivi fin dalla prima salita',
    },
    signInTitle: 'Ci agganciamo?',
    asGuest: 'Continua come ospite',
    import: {
      title: 'Quali hai già salito?',
      message:
        'Spunta le ferrate che hai già fatto. Contano per statistiche e distintivi, ma non per le classifiche.',
      loggedNext: 'La registri subito dopo',
      noMatch: 'Nessuna ferrata con questo nome',
      noMatchMessage: 'Prova con il gruppo montuoso, il comune o la regione.',
      none: 'Salta questo passaggio',
      add_one: 'Aggiungi {{count}} ferrata',
      add_other: 'Aggiungi {{count}} ferrate',
      added_one: '{{count}} ferrata è nel tuo diario',
      added_other: '{{count}} ferrate sono nel tuo diario',
    },
  },
  de: {
    skip: 'Überspringen',
    next: 'Weiter',
    start: 'Los geht’s',
    progress: 'Karte {{number}} von {{total}}',
    find: {
      title: 'Finde deinen Klettersteig',
      message:
        'Stöbere auf der Karte oder suche nach Grad, Region und Höhe. Sperren sind markiert.',
      fact: '{{routes, number}} Steige, schon auf dem Handy',
    },
    log: {
      title: 'Eintragen ohne Empfang',
      message: 'Auf der Hütte zweimal tippen, fertig. Gesendet wird, sobald du wieder Netz hast.',
      fact: 'Tourenbuch und Listen auch offline',
    },
    share: {
      title: 'In guter Gesellschaft',
      message: 'Teile Fotos und Tipps, plane mit deiner Gruppe und sieh, wer unterwegs war.',
      fact: 'Abzeichen ab der ersten Begehung',
    },
    signInTitle: 'Bereit zum Einhängen?',
    asGuest: 'Als Gast fortfahren',
    import: {
      title: 'Welche kennst du schon?',
      message:
        'Hake die Steige ab, die du schon gegangen bist. Sie zählen für Statistik und Abzeichen, aber nicht für die Ranglisten.',
      loggedNext: 'Diesen trägst du gleich ein',
      noMatch: 'Kein Steig mit diesem Namen',
      noMatchMessage: 'Versuche es mit Gebirgsgruppe, Ort oder Region.',
      none: 'Schritt überspringen',
      add_one: '{{count}} Steig eintragen',
      add_other: '{{count}} Steige eintragen',
      added_one: '{{count}} Steig steht in deinem Tourenbuch',
      added_other: '{{count}} Steige stehen in deinem Tourenbuch',
    },
  },
});
