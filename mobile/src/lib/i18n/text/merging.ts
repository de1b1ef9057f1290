import { defineText } from './define';

export const merging = defineText({
  en: {
    title: 'Merge into another route',
    intro:
      'If “{{duplicate}}” is a duplicate, choose the route that stays. The nearest come first.',
    noneFound: 'Try another of its names.',
    confirmTitle: 'Merge these routes for good?',
    confirmMessage:
      '“{{duplicate}}” goes into “{{kept}}”, {{distance}} away. Its check-ins, lists, posts and links follow. Its grade, figures and texts are not taken over, nor its track or closure if the other has one. Where a member reviewed both, one rating is left.\n\nThis cannot be undone.',
    confirm: 'Merge',
    done: 'Routes merged',
  },
  it: {
    title: 'Unisci a un’altra ferrata',
    intro:
      'Se «{{duplicate}}» è un doppione, scegli la ferrata che resta. Le più vicine sono in alto.',
    noneFound: 'Prova con un altro dei suoi nomi.',
    confirmTitle: 'Unire le ferrate per sempre?',
    confirmMessage:
      '«{{duplicate}}» confluisce in «{{kept}}», a {{distance}} di distanza. Salite, liste, contributi e link la seguono. Grado, dati e testi non vengono ripresi, e nemmeno traccia o chiusura se l’altra ne ha già. A chi ha recensito entrambe resta un solo voto.\n\nNon si può annullare.',
    confirm: 'Unisci',
    done: 'Ferrate unite',
  },
  de: {
    title: 'Mit anderem Steig zusammenführen',
    intro:
      'Ist „{{duplicate}}“ ein Duplikat, wähle den Steig, der bleibt. Die nächsten stehen oben.',
    noneFound: 'Versuch einen anderen seiner Namen.',
    confirmTitle: 'Dauerhaft zusammenführen?',
    confirmMessage:
      '„{{duplicate}}“ geht in „{{kept}}“ auf, {{distance}} entfernt. Begehungen, Listen, Beiträge und Links ziehen mit. Grad, Werte und Texte werden nicht übernommen, auch nicht Track oder Sperre, wenn der andere welche hat. Wer beide bewertet hat, behält eine Bewertung.\n\nDas lässt sich nicht rückgängig machen.',
    confirm: 'Zusammenführen',
    done: 'Steige zusammengeführt',
  },
});
