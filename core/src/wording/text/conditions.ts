import { defineText } from '../../languages';

export const conditions = defineText({
  en: {
    name: {
      dry: 'Dry',
      wet_rock: 'Wet rock',
      snow_or_ice: 'Snow or ice',
      damaged_cable: 'Damaged cable',
      rockfall: 'Rockfall',
      crowded: 'Crowded',
    },
    latest: 'Latest report: {{age}}',
  },
  it: {
    name: {
      dry: 'Asciutta',
      wet_rock: 'Roccia bagnata',
      snow_or_ice: 'Neve o ghiaccio',
      damaged_cable: 'Cavo danneggiato',
      rockfall: 'Caduta sassi',
      crowded: 'Affollata',
    },
    latest: 'Ultima segnalazione: {{age}}',
  },
  de: {
    name: {
      dry: 'Trocken',
      wet_rock: 'Nasser Fels',
      snow_or_ice: 'Schnee oder Eis',
      damaged_cable: 'Seil beschädigt',
      rockfall: 'Steinschlag',
      crowded: 'Viel los',
    },
    latest: 'Letzte Meldung: {{age}}',
  },
});
