import { defineText } from './define';

/** What the route editor asks before it saves something doubtful. */
export const questions = defineText({
  en: {
    title: 'Is this right?',
    conflictTitle: 'This route has changed meanwhile',
    edit_conflict: '{{label}}\nNow: {{before}}\nWould become: {{after}}',
    far_figure: '{{label}}: {{after}} is far from the {{before}} recorded so far.',
    same_route: '“{{name}}” is {{distance}} away, and may be the same route.',
    wrong_country: 'The country is {{given}}, but the position is in {{found}}.',
    no_country: 'The country is {{given}}, but the position lies outside it.',
    new_region: 'No other route is in “{{given}}”. Filters and badges would count a new region.',
    new_spelling:
      'Routes nearby are in “{{nearby}}”. Filters and badges would count “{{given}}” as another region.',
    off_track: 'The new position is {{distance}} from the route’s track.',
    save: 'Save anyway',
    accept: 'Accept anyway',
    goBack: 'Go back',
  },
  it: {
    title: 'È giusto così?',
    conflictTitle: 'La ferrata è cambiata nel frattempo',
    edit_conflict: '{{label}}\nOra: {{before}}\nDiventerebbe: {{after}}',
    far_figure: '{{label}}: {{after}} è molto diverso dal dato attuale, {{before}}.',
    same_route: '«{{name}}» è a {{distance}} e potrebbe essere la stessa ferrata.',
    wrong_country: 'Il paese indicato è {{given}}, ma la posizione è in {{found}}.',
    no_country: 'Il paese indicato è {{given}}, ma la posizione è fuori dai suoi confini.',
    new_region:
      'Nessun’altra ferrata è in «{{given}}». Filtri e distintivi conterebbero una nuova regione.',
    new_spelling:
      'Le ferrate vicine sono in «{{nearby}}». Filtri e distintivi conterebbero «{{given}}» come un’altra regione.',
    off_track: 'La nuova posizione dista {{distance}} dalla traccia della ferrata.',
    save: 'Salva comunque',
    accept: 'Accetta comunque',
    goBack: 'Torna indietro',
  },
  de: {
    title: 'Stimmt das so?',
    conflictTitle: 'Der Steig wurde inzwischen geändert',
    edit_conflict: '{{label}}\nJetzt: {{before}}\nDanach: {{after}}',
    far_figure: '{{label}}: {{after}} weicht stark vom bisherigen Wert {{before}} ab.',
    same_route: '„{{name}}“ liegt {{distance}} entfernt und könnte derselbe Steig sein.',
    wrong_country: 'Als Land ist {{given}} angegeben, zur Position passt aber {{found}}.',
    no_country: 'Als Land ist {{given}} angegeben, die Position liegt aber außerhalb.',
    new_region:
      'Kein anderer Steig liegt in „{{given}}“. Filter und Abzeichen zählten eine neue Region.',
    new_spelling:
      'Steige in der Nähe liegen in „{{nearby}}“. Für Filter und Abzeichen wäre „{{given}}“ eine weitere Region.',
    off_track: 'Die neue Position liegt {{distance}} vom Track des Steigs entfernt.',
    save: 'Trotzdem speichern',
    accept: 'Trotzdem annehmen',
    goBack: 'Zurück',
  },
});
