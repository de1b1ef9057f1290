import { defineText } from './define';

export const scales = defineText({
  en: {
    title: 'Show grades as',
    name: { none: 'K alone', austrian: 'K and Austrian (A–F)', italian: 'K and Italian (F–ED)' },
    short: { none: 'K alone', austrian: '+ Austrian', italian: '+ Italian' },
    rule: 'A route shows its source’s own grade where that agrees with K. Otherwise “≈” marks K’s rough range.',
  },
  it: {
    title: 'Scala dei gradi',
    name: { none: 'Solo K', austrian: 'K e austriaca (A–F)', italian: 'K e italiana (F–ED)' },
    short: { none: 'Solo K', austrian: '+ Austriaca', italian: '+ Italiana' },
    rule: 'Una ferrata mostra il grado della sua fonte se concorda con K. Altrimenti «≈» segna l’equivalenza indicativa.',
  },
  de: {
    title: 'Grade anzeigen als',
    name: { none: 'Nur K', austrian: 'K und Österreich (A–F)', italian: 'K und Italien (F–ED)' },
    short: { none: 'Nur K', austrian: '+ Österreich', italian: '+ Italien' },
    rule: 'Ein Steig zeigt den Grad seiner Quelle, wenn er zu K passt. Sonst steht „≈“ vor der groben Entsprechung.',
  },
});
