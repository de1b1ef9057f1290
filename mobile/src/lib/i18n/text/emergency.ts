import { defineText } from './define';

export const emergency = defineText({
  en: {
    title: 'Emergency',
    open: 'SOS: emergency card',
    call: 'Call 112',
    noDialler: 'The call could not be started. Dial 112 on any phone.',
    position: 'My position',
    latitude: 'Latitude',
    longitude: 'Longitude',
    altitude: 'GPS altitude',
    altitudeCaveat: 'A phone’s altitude can be out by 50 m or more.',
    accuracy: 'Accuracy',
    takenAt: 'Measured',
    unknown: 'Not known',
    justNow: 'Just now',
    ago: '{{time}} ago',
    doubt: {
      old: 'This position is old. Say so if you have moved since.',
      rough: 'This position is only rough. Read out its accuracy too.',
    },
    nearest: 'Nearest route',
    dayRoute: 'Route of the day under way',
    distance: '{{distance}} from its marker, in a straight line',
    nearestCaveat: 'It may not be the route that you are on.',
    share: 'Share my position',
    seek: 'Update my position',
    seeking: 'Finding your position…',
    following: 'Your position updates by itself',
    openSettings: 'Open settings',
    noSettings: 'The settings did not open. Open them from your home screen.',
    trouble: {
      denied: {
        title: 'Location is off for Cengia',
        message: 'Allow it in the settings, then update. You can still call 112.',
      },
      switchedOff: {
        title: 'Location is switched off',
        message: 'Switch it on in your phone’s settings, then update. You can still call 112.',
      },
      noFix: {
        title: 'No GPS fix yet',
        message:
          'Still looking. Hold the phone towards open sky, if you safely can. You can still call 112.',
      },
    },
    say: {
      title: 'Ask for mountain rescue, and say',
      where: 'Where you are',
      what: 'What happened, and how many are hurt',
      weather: 'The weather and visibility there',
      stay: 'Your name and number. Then keep the line free',
    },
    noNetwork: {
      title: 'With no signal',
      message:
        'Try anyway: 112 can use another operator’s network. With no network at all, give the Alpine distress signal: six whistles or flashes in a minute, a minute’s pause, and again.',
    },
  },
  it: {
    title: 'Emergenza',
    open: 'SOS: scheda di emergenza',
    call: 'Chiama il 112',
    noDialler: 'Impossibile avviare la chiamata. Componi il 112 da un telefono qualsiasi.',
    position: 'La mia posizione',
    latitude: 'Latitudine',
    longitude: 'Longitudine',
    altitude: 'Quota GPS',
    altitudeCaveat: 'La quota di un telefono può sbagliare di 50 m o più.',
    accuracy: 'Precisione',
    takenAt: 'Rilevata',
    unknown: 'Non nota',
    justNow: 'Adesso',
    ago: '{{time}} fa',
    doubt: {
      old: 'Questa posizione è vecchia. Se non sei più lì, dillo.',
      rough: 'Questa posizione è approssimativa. Comunica anche la precisione.',
    },
    nearest: 'Ferrata più vicina',
    dayRoute: 'Ferrata della giornata in corso',
    distance: 'A {{distance}} in linea d’aria dal suo segnaposto',
    nearestCaveat: 'Potrebbe non essere la ferrata su cui ti trovi.',
    share: 'Condividi la posizione',
    seek: 'Aggiorna la posizione',
    seeking: 'Ricerca della posizione…',
    following: 'La posizione si aggiorna da sola',
    openSettings: 'Apri le impostazioni',
    noSettings: 'Le impostazioni non si sono aperte. Aprile dalla schermata iniziale.',
    trouble: {
      denied: {
        title: 'Cengia non può usare la tua posizione',
        message: 'Consentilo nelle impostazioni, poi aggiorna. Puoi comunque chiamare il 112.',
      },
      switchedOff: {
        title: 'La localizzazione è spenta',
        message:
          'Attivala nelle impostazioni del telefono, poi aggiorna. Puoi comunque chiamare il 112.',
      },
      noFix: {
        title: 'Ancora nessun segnale GPS',
        message:
          'La ricerca continua. Tieni il telefono verso il cielo aperto, se puoi farlo in sicurezza. Puoi comunque chiamare il 112.',
      },
    },
    say: {
      title: 'Chiedi del soccorso alpino e comunica',
      where: 'Dove ti trovi',
      what: 'Che cosa è successo e quanti sono i feriti',
      weather: 'Il meteo e la visibilità sul posto',
      stay: 'Il tuo nome e il tuo numero. Poi lascia libera la linea',
    },
    noNetwork: {
      title: 'Senza campo',
      message:
        'Prova comunque: il 112 può usare la rete di un altro operatore. Senza alcuna rete, usa il segnale di soccorso alpino: sei fischi o lampi in un minuto, un minuto di pausa, e poi di nuovo.',
    },
  },
  de: {
    title: 'Notfall',
    open: 'SOS: Notfallkarte',
    call: '112 anrufen',
    noDialler: 'Der Anruf ließ sich nicht starten. Wähle 112 auf irgendeinem Telefon.',
    position: 'Mein Standort',
    latitude: 'Breite',
    longitude: 'Länge',
    altitude: 'GPS-Höhe',
    altitudeCaveat: 'Die Höhe am Handy kann um 50 m oder mehr abweichen.',
    accuracy: 'Genauigkeit',
    takenAt: 'Gemessen',
    unknown: 'Unbekannt',
    justNow: 'Soeben',
    ago: 'vor {{time}}',
    doubt: {
      old: 'Dieser Standort ist alt. Sag es dazu, wenn du dich seither bewegt hast.',
      rough: 'Dieser Standort ist ungenau. Nenne auch die Genauigkeit.',
    },
    nearest: 'Nächster Klettersteig',
    dayRoute: 'Steig der laufenden Tour',
    distance: '{{distance}} Luftlinie von seiner Markierung',
    nearestCaveat: 'Es muss nicht der Steig sein, auf dem du bist.',
    share: 'Standort teilen',
    seek: 'Standort aktualisieren',
    seeking: 'Standort wird gesucht…',
    following: 'Dein Standort aktualisiert sich von selbst',
    openSettings: 'Einstellungen öffnen',
    noSettings: 'Die Einstellungen gingen nicht auf. Öffne sie über den Startbildschirm.',
    trouble: {
      denied: {
        title: 'Cengia darf deinen Standort nicht nutzen',
        message:
          'Erlaube es in den Einstellungen und aktualisiere dann. 112 kannst du trotzdem anrufen.',
      },
      switchedOff: {
        title: 'Die Ortung ist ausgeschaltet',
        message:
          'Schalte sie in den Einstellungen des Handys ein und aktualisiere dann. 112 kannst du trotzdem anrufen.',
      },
      noFix: {
        title: 'Noch kein GPS-Empfang',
        message:
          'Die Suche läuft weiter. Halte das Handy zum freien Himmel, wenn das gefahrlos geht. 112 kannst du trotzdem anrufen.',
      },
    },
    say: {
      title: 'Verlange die Bergrettung und sag',
      where: 'Wo du bist',
      what: 'Was passiert ist und wie viele verletzt sind',
      weather: 'Wie Wetter und Sicht dort sind',
      stay: 'Deinen Namen und deine Nummer. Halte dann die Leitung frei',
    },
    noNetwork: {
      title: 'Ohne Empfang',
      message:
        'Versuch es trotzdem: 112 kann das Netz eines anderen Anbieters nutzen. Ganz ohne Netz gib das alpine Notsignal: sechs Pfiffe oder Lichtzeichen in einer Minute, eine Minute Pause, dann wieder.',
    },
  },
});
