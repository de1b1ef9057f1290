import { defineText } from './define';

export const dayFilters = defineText({
  en: {
    day: 'Day',
    when: 'On which day',
    tomorrow: 'Tomorrow',
    byLift: 'By lift',
    noLift: 'No lift',
    light: 'Sun or shade',
    sun: {
      morning: 'Morning sun',
      midday: 'Midday sun',
      afternoon: 'Afternoon sun',
    },
    shade: {
      morning: 'Morning shade',
      midday: 'Midday shade',
      afternoon: 'Afternoon shade',
    },
    lightNote:
      'On the cable, for most of about 9–12, 12–15 or 15–18, and an hour earlier in winter. Worked out from the terrain, for a clear sky.',
    seasonAndClosures: 'Season and closures',
    closureNote:
      'Only recorded closures count, and the usual season says nothing of this year’s snow. Ask locally.',
  },
  it: {
    day: 'Giornata',
    when: 'In quale giorno',
    tomorrow: 'Domani',
    byLift: 'Con impianti',
    noLift: 'Senza impianti',
    light: 'Sole o ombra',
    sun: {
      morning: 'Sole al mattino',
      midday: 'Sole a mezzogiorno',
      afternoon: 'Sole al pomeriggio',
    },
    shade: {
      morning: 'Ombra al mattino',
      midday: 'Ombra a mezzogiorno',
      afternoon: 'Ombra al pomeriggio',
    },
    lightNote:
      'Sul cavo, per gran parte delle ore 9–12, 12–15 o 15–18 circa, d’inverno un’ora prima. Calcolato dal terreno, con cielo sereno.',
    seasonAndClosures: 'Stagione e chiusure',
    closureNote:
      'Contano solo le chiusure note, e la stagione abituale non dice nulla della neve di quest’anno. Informati sul posto.',
  },
  de: {
    day: 'Tour',
    when: 'An welchem Tag',
    tomorrow: 'Morgen',
    byLift: 'Mit Bergbahn',
    noLift: 'Ohne Bergbahn',
    light: 'Sonne oder Schatten',
    sun: {
      morning: 'Vormittags Sonne',
      midday: 'Mittags Sonne',
      afternoon: 'Nachmittags Sonne',
    },
    shade: {
      morning: 'Vormittags Schatten',
      midday: 'Mittags Schatten',
      afternoon: 'Nachmittags Schatten',
    },
    lightNote:
      'Am Seil, die meiste Zeit von etwa 9–12, 12–15 oder 15–18 Uhr, im Winter eine Stunde früher. Aus dem Gelände berechnet, bei klarem Himmel.',
    seasonAndClosures: 'Saison und Sperren',
    closureNote:
      'Es zählen nur erfasste Sperren, und die übliche Saison sagt nichts über den Schnee in diesem Jahr. Frag vor Ort nach.',
  },
});
