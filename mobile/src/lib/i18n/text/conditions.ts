import { defineText } from './define';

export const conditions = defineText({
  en: {
    public: 'Conditions · public',
    name: {
      dry: 'Dry',
      wet_rock: 'Wet rock',
      snow_or_ice: 'Snow or ice',
      damaged_cable: 'Damaged cable',
      rockfall: 'Rockfall',
      crowded: 'Crowded',
    },
  },
  it: {
    public: 'Condizioni · pubbliche',
    name: {
      dry: 'Asciutta',
      wet_rock: 'Roccia bagnata',
      snow_or_ice: 'Neve o ghiaccio',
      damaged_cable: 'Cavo danneggiato',
      rockfall: 'Caduta sassi',
      crowded: 'Affollata',
    },
  },
  de: {
    public: 'Verhältnisse · öffentlich',
    name: {
      dry: 'Trocken',
      wet_rock: 'Nasser Fels',
      snow_or_ice: 'Schnee oder Eis',
      damaged_cable: 'Seil beschädigt',
      rockfall: 'Steinschlag',
      crowded: 'Viel los',
    },
  },
});
