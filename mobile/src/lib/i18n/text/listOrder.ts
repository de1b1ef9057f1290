import { defineText } from './define';

export const listOrder = defineText({
  en: {
    lists: 'Reorder lists',
    routes: 'Reorder routes',
    hint: 'Drag a row by its handle, or use the arrows.',
    up: 'Move up: {{name}}',
    down: 'Move down: {{name}}',
    moved: 'Now {{place}} of {{total}}',
    save: 'Save order',
  },
  it: {
    lists: 'Riordina le liste',
    routes: 'Riordina le ferrate',
    hint: 'Trascina una riga dalla maniglia, oppure usa le frecce.',
    up: 'Sposta su: {{name}}',
    down: 'Sposta giù: {{name}}',
    moved: 'Ora in posizione {{place}} di {{total}}',
    save: 'Salva l’ordine',
  },
  de: {
    lists: 'Listen sortieren',
    routes: 'Steige sortieren',
    hint: 'Zieh eine Zeile am Griff oder nutze die Pfeile.',
    up: 'Nach oben: {{name}}',
    down: 'Nach unten: {{name}}',
    moved: 'Jetzt an Stelle {{place}} von {{total}}',
    save: 'Reihenfolge speichern',
  },
});
