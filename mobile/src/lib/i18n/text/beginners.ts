import { defineText } from './define';

export const beginners = defineText({
  en: {
    title: 'New to ferratas?',
    lead: 'A via ferrata is a climb along a fixed steel cable. The cable limits a fall. It does not make one harmless.',
    caveat: 'This page is no substitute for instruction',
    caveatMessage: 'Learn it in person, on a course or from a mountain guide.',
    findFirst: 'Find a first ferrata',
    terrain: {
      k1: 'Cabled paths and short ladders',
      k2: 'Steeper rock, with plenty of rungs',
      k3: 'Steep and exposed. It takes some arm strength',
      k4: 'Vertical walls with few footholds',
      k5: 'Long, strenuous and in places overhanging',
      k6: 'Sustained overhangs, often with the cable alone',
    },
    sources:
      'Summarised by a language model from the advice of the Austrian and German Alpine Clubs, and of kit makers.',
    steps: { below: 'Both on', across: 'Move one', above: 'Then the other' },
    kit: {
      title: 'Three things, every time',
      points: [
        'The set must have an energy absorber (EN\u00A0958). Slings or rope cannot stand in for it.',
        'Sets are made for 40 to 120\u00A0kg. Anyone lighter or heavier needs a belay on a rope too.',
        'Check each other at the start: harness buckles, the set’s link to the harness, helmet. Bring gloves, first aid and a phone.',
      ],
    },
    grades: {
      title: 'Begin well below your limit',
      points: [
        'Start with a short K1 or K2, and go up one grade at a time.',
        'A grade tells only of the hardest section. Length, height and the way down count as much.',
      ],
    },
    clipping: {
      title: 'Always on the cable',
      points: [
        'Keep both karabiners on the cable. At an anchor, move them one after the other.',
        'One person between two anchors, and more room where it is steep. Look at cable and anchors before you trust them.',
        'Do not fall. The set can save your life, but you are likely to be hurt. Replace it after any fall.',
      ],
    },
    storms: {
      title: 'The cable is a lightning rod',
      points: [
        'If thunderstorms are forecast, do not start. In summer they often build in the afternoon.',
        'If one catches you, get away from ridges, summits and the cable. But wherever you could fall, stay clipped in.',
      ],
    },
    turningBack: {
      title: 'Turn back early',
      points: [
        'Know the way down, and any early way off, before you set out. Never start a closed route.',
        'Tired arms, wet rock, snow, a damaged cable or running late: each is reason enough.',
        'If you can go neither up nor down, stay clipped in and call 112.',
      ],
    },
    guide: {
      title: 'When to take a guide',
      points: [
        'For your first ferrata, with children, or when someone may need a rope and nobody can belay.',
        'For a glacier, snow or unprotected climbing. Mountain guides and alpine clubs also run courses.',
      ],
    },
  },
  it: {
    title: 'Prima volta in ferrata?',
    lead: 'Una ferrata è una salita lungo un cavo d’acciaio fisso. Il cavo limita una caduta, ma non la rende innocua.',
    caveat: 'Questa pagina non sostituisce un corso',
    caveatMessage: 'Impara di persona, con un istruttore o una guida alpina.',
    findFirst: 'Trova una prima ferrata',
    terrain: {
      k1: 'Sentieri con cavo e brevi scale',
      k2: 'Roccia più ripida, con molte staffe',
      k3: 'Ripida ed esposta. Serve un po’ di forza nelle braccia',
      k4: 'Pareti verticali con pochi appoggi',
      k5: 'Lunga, faticosa e a tratti strapiombante',
      k6: 'Strapiombi continui, spesso con il solo cavo',
    },
    sources:
      'Riassunto da un modello linguistico, dai consigli dei club alpini austriaco e tedesco e dei produttori di attrezzatura.',
    steps: { below: 'Tutti e due', across: 'Prima uno', above: 'Poi l’altro' },
    kit: {
      title: 'Tre cose, sempre',
      points: [
        'Il set deve avere un dissipatore (EN\u00A0958). Fettucce o cordini non lo sostituiscono.',
        'I set sono fatti per chi pesa da 40 a 120\u00A0kg. Chi pesa meno o di più va assicurato anche con la corda.',
        'All’attacco controllatevi a vicenda: fibbie dell’imbrago, collegamento del set, casco. Porta guanti, primo soccorso e telefono.',
      ],
    },
    grades: {
      title: 'Parti ben sotto il tuo limite',
      points: [
        'Comincia con una K1 o K2 breve, e sali di un grado alla volta.',
        'Il grado riguarda solo il tratto più duro. Lunghezza, quota e discesa contano altrettanto.',
      ],
    },
    clipping: {
      title: 'Sempre agganciati al cavo',
      points: [
        'Tieni entrambi i moschettoni sul cavo. A ogni ancoraggio spostali uno dopo l’altro.',
        'Una sola persona tra due ancoraggi, e più distanza sul ripido. Guarda cavo e ancoraggi prima di fidarti.',
        'Non cadere. Il set può salvarti la vita, ma è probabile che tu ti faccia male. Dopo una caduta va sostituito.',
      ],
    },
    storms: {
      title: 'Il cavo è un parafulmine',
      points: [
        'Se sono previsti temporali, non attaccare. D’estate si formano spesso nel pomeriggio.',
        'Se uno ti sorprende, allontanati da creste, cime e cavo. Ma dove potresti cadere, non sganciarti.',
      ],
    },
    turningBack: {
      title: 'Rinuncia per tempo',
      points: [
        'Prima di partire studia la discesa e le vie di fuga. Non attaccare mai una ferrata chiusa.',
        'Braccia stanche, roccia bagnata, neve, un cavo danneggiato o un ritardo: ne basta uno per tornare.',
        'Se non riesci né a salire né a scendere, non sganciarti e chiama il 112.',
      ],
    },
    guide: {
      title: 'Quando andare con una guida',
      points: [
        'Per la prima ferrata, con i bambini, o se a qualcuno può servire la corda e nessuno sa fare sicura.',
        'Su ghiacciaio, neve o tratti non protetti. Guide alpine e club alpini tengono anche corsi.',
      ],
    },
  },
  de: {
    title: 'Neu am Klettersteig?',
    lead: 'Ein Klettersteig führt an einem festen Stahlseil durch den Fels. Das Seil begrenzt einen Sturz. Harmlos macht es ihn nicht.',
    caveat: 'Diese Seite ersetzt keine Ausbildung',
    caveatMessage: 'Lerne es am Berg, in einem Kurs oder mit Bergführer.',
    findFirst: 'Ersten Steig finden',
    terrain: {
      k1: 'Gesicherte Wege und kurze Leitern',
      k2: 'Steilerer Fels mit vielen Tritthilfen',
      k3: 'Steil und ausgesetzt. Braucht etwas Armkraft',
      k4: 'Senkrechte Wände mit wenigen Tritten',
      k5: 'Lang, kraftraubend, teils überhängend',
      k6: 'Anhaltend überhängend, oft nur am Seil',
    },
    sources:
      'Von einem Sprachmodell zusammengefasst, nach Empfehlungen des Österreichischen und des Deutschen Alpenvereins und von Herstellern.',
    steps: { below: 'Beide am Seil', across: 'Erst einer', above: 'Dann der andere' },
    kit: {
      title: 'Drei Dinge, jedes Mal',
      points: [
        'Das Set braucht einen Falldämpfer (EN\u00A0958). Schlingen oder Seilstücke sind kein Ersatz.',
        'Sets sind für 40 bis 120\u00A0kg gebaut. Wer leichter oder schwerer ist, wird zusätzlich mit Seil gesichert.',
        'Prüft euch am Einstieg gegenseitig: Gurtschnallen, Set am Gurt, Helm. Handschuhe, Erste Hilfe und Handy kommen mit.',
      ],
    },
    grades: {
      title: 'Bleib weit unter deiner Grenze',
      points: [
        'Beginne mit einem kurzen K1 oder K2 und steigere dich Grad für Grad.',
        'Der Grad gilt nur für die schwerste Stelle. Länge, Höhe und Abstieg zählen genauso.',
      ],
    },
    clipping: {
      title: 'Immer am Seil',
      points: [
        'Beide Karabiner gehören ins Stahlseil. An einer Verankerung hängst du sie nacheinander um.',
        'In jedem Seilabschnitt nur eine Person, im Steilen mehr Abstand. Sieh dir Seil und Anker an, bevor du ihnen traust.',
        'Stürze nicht. Das Set kann dein Leben retten, doch Verletzungen sind wahrscheinlich. Ersetze es nach jedem Sturz.',
      ],
    },
    storms: {
      title: 'Das Seil ist ein Blitzableiter',
      points: [
        'Sind Gewitter angesagt, steig nicht ein. Im Sommer entstehen sie oft am Nachmittag.',
        'Überrascht dich eines, geh weg von Graten, Gipfeln und Stahlseil. Wo du abstürzen könntest, bleib aber eingehängt.',
      ],
    },
    turningBack: {
      title: 'Kehr rechtzeitig um',
      points: [
        'Kläre Abstieg und Notausstiege vor der Tour. Steig nie in einen gesperrten Steig ein.',
        'Müde Arme, nasser Fels, Schnee, ein schadhaftes Seil oder Verspätung: Jedes davon ist Grund genug.',
        'Geht es weder vor noch zurück, bleib eingehängt und ruf die 112.',
      ],
    },
    guide: {
      title: 'Wann mit Bergführer?',
      points: [
        'Beim ersten Steig, mit Kindern, oder wenn jemand ein Seil brauchen könnte und niemand sichern kann.',
        'Bei Gletscher, Schnee oder ungesicherter Kletterei. Bergschulen und Alpenvereine geben auch Kurse.',
      ],
    },
  },
});
