import { defineText } from './define';

export const merging = defineText({
  en: {
    title: 'Merge into another route',
    intro:
      'If “{{duplicate}}” is a duplicate, choose the route that stays. The nearest come first.',
    noneFound: 'Try another of its names.',
    confirmTitle: 'Merge these routes for good?',
    confirmMessage:
      '“{{duplicate}}” goes into “{{kept}}”, {{distance}} away. Its check-ins, lists, posts and links follow.\n\nThis cannot be undone.',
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
      '«{{duplicate}}» confluisce in «{{kept}}», a {{distance}} di distanza. Salite, liste, contributi e link la seguono.\n\nNon si può annullare.',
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
      '„{{duplicate}}“ geht in „{{kept}}“ auf, {{distance}} entfernt. Begehungen, Listen, Beiträge und Links ziehen mit.\n\nDas lässt sich nicht rückgängig machen.',
    confirm: 'Zusammenführen',
    done: 'Steige zusammengeführt',
  },
});
