import { defineText } from './define';

export const proposals = defineText({
  en: {
    title: 'Proposed route',
    order: 'Routes that members miss',
    intro: 'If the catalogue has it under any name, choose that route. Otherwise add it.',
    addNew: 'Add as a new route',
    sameTitle: 'Is it the same route?',
    sameMessage:
      'The member’s climbs of “{{proposed}}” move to “{{listed}}”, and count by its grade and figures instead of the member’s. This cannot be undone.',
    savingAccepts: 'Saving moves the member’s climbs to this route. That cannot be undone.',
    same: 'It is the same',
    accepted: 'The member’s climbs have moved over',
    declined: 'Declined. It stays the member’s own route.',
    empty: 'No routes proposed',
    emptyMessage: 'Ferratas that members propose for the catalogue wait here.',
  },
  it: {
    title: 'Ferrata proposta',
    order: 'Ferrate che mancano ai membri',
    intro:
      'Se è già nel catalogo con qualsiasi nome, scegli quella ferrata. Altrimenti aggiungila.',
    addNew: 'Aggiungi come nuova',
    sameTitle: 'È la stessa ferrata?',
    sameMessage:
      'Le salite di «{{proposed}}» passano a «{{listed}}» e contano con il suo grado e i suoi dati, non più con quelli del membro. Non si può annullare.',
    savingAccepts: 'Salvando, le salite del membro passano a questa ferrata. Non si può annullare.',
    same: 'È la stessa',
    accepted: 'Le salite sono state trasferite',
    declined: 'Rifiutata. Resta una ferrata personale.',
    empty: 'Nessuna ferrata proposta',
    emptyMessage: 'Qui attendono le ferrate che i membri propongono per il catalogo.',
  },
  de: {
    title: 'Vorgeschlagener Steig',
    order: 'Steige, die Mitglieder vermissen',
    intro: 'Steht er unter irgendeinem Namen im Katalog, wähle diesen Steig. Sonst leg ihn neu an.',
    addNew: 'Als neuen Steig anlegen',
    sameTitle: 'Ist es derselbe Steig?',
    sameMessage:
      'Die Begehungen von „{{proposed}}“ wandern zu „{{listed}}“ und zählen mit dessen Grad und Werten statt mit denen des Mitglieds. Das lässt sich nicht rückgängig machen.',
    savingAccepts:
      'Beim Speichern wandern die Begehungen des Mitglieds zu diesem Steig. Das lässt sich nicht rückgängig machen.',
    same: 'Derselbe Steig',
    accepted: 'Die Begehungen wurden übertragen',
    declined: 'Abgelehnt. Er bleibt ein eigener Steig des Mitglieds.',
    empty: 'Keine Steige vorgeschlagen',
    emptyMessage: 'Hier warten Steige, die Mitglieder für den Katalog vorschlagen.',
  },
});
