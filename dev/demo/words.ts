// These can stand beside any route, since they say nothing about it.

export const NOTES = [
  'Demo note: out with Anna and Bruno. Cake afterwards.',
  'Demo note: the first day of the holidays.',
  'Demo note: forgot the sandwiches in the car.',
  'Demo note: my birthday climb.',
  'Demo note: new gloves, old friends.',
];

export const REVIEWS = [
  { rating: 5, text: 'Demo review. Good company, a long lunch, and far too many photos.' },
  {
    rating: 4,
    text: 'Recensione demo. Una bella giornata tra amici, finita con una fetta di strudel.',
  },
  {
    rating: 5,
    text: 'Demo review, and a longer one. We had talked about this trip all winter, changed the date three times and nearly overslept. On the drive home we were already planning the next.',
  },
  {
    rating: 4,
    text: 'Demo-Bewertung. Ein schöner Tag mit Freunden, danach gab es Kaiserschmarrn.',
  },
  { rating: 3, text: 'Demo review. Three stars, because I left my lunch on the kitchen table.' },
];

export const TIPS = [
  'Demo tip: save the route for offline before you leave home.',
  'Consiglio demo: aggiungi la ferrata alla lista del tuo gruppo.',
  'Demo-Tipp: Die Begehung kannst du auch ohne Empfang eintragen.',
];
