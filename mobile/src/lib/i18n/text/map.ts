import { defineText } from './define';

export const map = defineText({
  en: {
    trouble: { offline: 'Map unavailable offline', unsupported: 'The map cannot be shown here' },
    routesHaveTheirs: 'Each route’s page still has its map',
    showAnyway: 'Show map anyway',
    showList: 'List of {{routes}}',
    locate: 'Locate me',
    denied: 'Location is off',
    deniedHint: 'Allow it in your phone’s settings to see routes near you.',
    noFix: 'Your position was not found. Check that location is on.',
    openRoute: 'Open route',
    sameSpot: '{{count}} routes start here',
  },
  it: {
    trouble: {
      offline: 'Mappa non disponibile offline',
      unsupported: 'Qui non è possibile mostrare la mappa',
    },
    routesHaveTheirs: 'Ogni ferrata ha comunque la sua mappa',
    showAnyway: 'Mostra comunque la mappa',
    showList: 'Elenco di {{routes}}',
    locate: 'Trova la mia posizione',
    denied: 'Posizione disattivata',
    deniedHint: 'Consentila nelle impostazioni del telefono.',
    noFix: 'Posizione non trovata. Controlla che la localizzazione sia attiva.',
    openRoute: 'Apri la ferrata',
    sameSpot: 'Da qui partono {{count}} ferrate',
  },
  de: {
    trouble: {
      offline: 'Karte offline nicht verfügbar',
      unsupported: 'Die Karte lässt sich hier nicht anzeigen',
    },
    routesHaveTheirs: 'Die Karten der Steige gehen weiterhin',
    showAnyway: 'Karte trotzdem zeigen',
    showList: 'Liste: {{routes}}',
    locate: 'Meinen Standort finden',
    denied: 'Standort ist aus',
    deniedHint: 'Erlaube ihn in den Einstellungen.',
    noFix: 'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung an ist.',
    openRoute: 'Steig öffnen',
    sameSpot: 'Hier beginnen {{count}} Steige',
  },
});
