import { defineText } from './define';

export const listSharing = defineText({
  en: {
    title: 'Share this list',
    private: 'Private',
    shared: 'Shared by link',
    warning:
      'Anyone with the link will see this list, your name and all its notes. You can make it private again at any time, which ends that link for good.',
    isOn: 'Anyone with the link can see this list, your name and all its notes. Only you can change it.',
    start: 'Share link',
    stop: 'Make private',
    stopped: 'The list is private again',
    needsSignal: 'Changing who can see a list needs a connection.',
    notSent: 'Not all of this list has reached the server yet. Look at your unsent changes.',
    stale: 'The link still shows “{{name}}” as it was',
    staleMessage:
      'What you have deleted or changed stays visible there until this phone can send it.',
    privateMessage: 'Ask its owner to share it with you.',
    isYours: 'Sign in if it is yours',
    sharedBy: 'Shared this list',
    saveCopy: 'Save a copy',
    copySaved: 'Saved to your lists',
  },
  it: {
    title: 'Condividi questa lista',
    private: 'Privata',
    shared: 'Condivisa con un link',
    warning:
      'Chiunque abbia il link vedrà la lista, il tuo nome e tutte le note. Puoi renderla di nuovo privata quando vuoi: quel link non funzionerà più.',
    isOn: 'Chiunque abbia il link vede la lista, il tuo nome e tutte le note. Solo tu puoi modificarla.',
    start: 'Condividi il link',
    stop: 'Rendi privata',
    stopped: 'La lista è di nuovo privata',
    needsSignal: 'Per cambiare chi vede una lista serve una connessione.',
    notSent: 'La lista non è ancora arrivata tutta al server. Controlla le modifiche non inviate.',
    stale: 'Il link mostra ancora «{{name}}» com’era',
    staleMessage:
      'Ciò che hai eliminato o cambiato resta visibile finché il telefono non riesce a inviarlo.',
    privateMessage: 'Chiedi a chi l’ha creata di condividerla con te.',
    isYours: 'Accedi se è tua',
    sharedBy: 'Ha condiviso questa lista',
    saveCopy: 'Salva una copia',
    copySaved: 'Salvata tra le tue liste',
  },
  de: {
    title: 'Liste teilen',
    private: 'Privat',
    shared: 'Per Link geteilt',
    warning:
      'Wer den Link hat, sieht diese Liste, deinen Namen und alle Notizen. Du kannst sie jederzeit wieder privat machen. Dieser Link gilt dann nie mehr.',
    isOn: 'Wer den Link hat, sieht diese Liste, deinen Namen und alle Notizen. Ändern kannst nur du sie.',
    start: 'Link teilen',
    stop: 'Privat machen',
    stopped: 'Die Liste ist wieder privat',
    needsSignal: 'Wer eine Liste sieht, lässt sich nur mit Verbindung ändern.',
    notSent:
      'Die Liste ist noch nicht vollständig auf dem Server. Sieh dir die nicht gesendeten Änderungen an.',
    stale: 'Der Link zeigt „{{name}}“ noch wie zuvor',
    staleMessage:
      'Was du gelöscht oder geändert hast, bleibt dort sichtbar, bis das Handy es senden kann.',
    privateMessage: 'Bitte die Person, der sie gehört, sie mit dir zu teilen.',
    isYours: 'Anmelden, falls es deine ist',
    sharedBy: 'Hat diese Liste geteilt',
    saveCopy: 'Kopie speichern',
    copySaved: 'In deinen Listen gespeichert',
  },
});
