import { defineText } from './define';

export const suggestions = defineText({
  en: {
    title: 'What next',
    nearest: 'Nearest',
    nearPhone: 'New to you, up to {{grade, grade}}, near where you are.',
    nearClimb: 'New to you, up to {{grade, grade}}, near your latest climb: {{route}}.',
    afterFirstClimb: 'Log a climb, and nearby routes at your grade appear here.',
    noneLeft: 'There is nothing left to suggest at your grade.',
  },
  it: {
    title: 'La prossima',
    nearest: 'La più vicina',
    nearPhone: 'Nuove per te, fino a {{grade, grade}}, vicino a dove sei.',
    nearClimb: 'Nuove per te, fino a {{grade, grade}}, vicino alla tua ultima salita: {{route}}.',
    afterFirstClimb: 'Registra una salita e qui vedrai le ferrate vicine del tuo grado.',
    noneLeft: 'Non resta nulla da proporti per il tuo grado.',
  },
  de: {
    title: 'Als Nächstes',
    nearest: 'Am nächsten',
    nearPhone: 'Neu für dich, bis {{grade, grade}}, in deiner Nähe.',
    nearClimb: 'Neu für dich, bis {{grade, grade}}, nahe deiner letzten Tour: {{route}}.',
    afterFirstClimb: 'Trag eine Tour ein, dann siehst du hier nahe Steige in deinem Grad.',
    noneLeft: 'In deinem Grad gibt es nichts mehr vorzuschlagen.',
  },
});
