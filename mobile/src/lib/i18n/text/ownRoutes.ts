import { PROPOSALS_MAX } from '@cengia/core/ownRoutes';

import { defineText } from './define';

export const ownRoutes = defineText({
  en: {
    title: 'Your own route',
    add: 'Add your own route',
    addDetail: 'For a ferrata that Cengia lacks',
    notListed: 'Not in the catalogue',
    notListedMessage: 'Try another name, or add it as your own route.',
    isPrivate:
      'Only you see it. It counts in your logbook’s totals, and not for statistics or badges.',
    name: 'Name',
    place: 'Place',
    placeHint: 'Valley, region or country',
    gainM: 'Gain (m)',
    altMaxM: 'Top (m)',
    optional: 'Optional',
    notMetres: 'Type metres, such as 450',
    note: 'About the route',
    noteHint: 'Where it starts, or a link that describes it',
    propose: 'Propose it for the catalogue',
    standing: {
      open: 'Moderators see this form and your name, never your climbs',
      waiting:
        'It is waiting for a moderator. If it joins, your climbs move over and stay private.',
      declined: 'A moderator has declined it. It stays your own route.',
      accepted: 'It has joined the catalogue, and your climbs have moved over',
    },
    news: {
      accepted: '“{{name}}” has joined the catalogue, and your climbs have moved over. Thank you!',
      declined: '“{{name}}” was not added to the catalogue. It stays your own route.',
    },
    notOnMap_one: 'Your own route has no position, so it is not on the map',
    notOnMap_other:
      'Your {{count, number}} own routes have no position, so they are not on the map',
    saveAndLog: 'Save and log a climb',
    delete: 'Delete this route',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'All your climbs of it leave your logbook too.',
    gone: 'This route has been deleted',
    climb: {
      deleteTitle: 'Delete this climb?',
      deleteMessage: 'It leaves your logbook. Your own route stays.',
    },
    write: {
      createOwnRoute: 'Your own route',
      editOwnRoute: 'Change to your own route',
      removeOwnRoute: 'Deletion of your own route',
      createOwnClimb: 'Climb of your own route',
      editOwnClimb: 'Change to a climb',
      removeOwnClimb: 'Deletion of a climb',
    },
    refusal: {
      too_many_proposals: `You already have ${PROPOSALS_MAX} routes waiting for a moderator`,
    },
  },
  it: {
    title: 'Ferrata personale',
    add: 'Aggiungi una ferrata personale',
    addDetail: 'Per una ferrata che manca in Cengia',
    notListed: 'Non è nel catalogo',
    notListedMessage: 'Prova un altro nome, o aggiungila come ferrata personale.',
    isPrivate: 'La vedi solo tu. Conta nei totali del diario, non per statistiche o distintivi.',
    name: 'Nome',
    place: 'Luogo',
    placeHint: 'Valle, regione o paese',
    gainM: 'Dislivello (m)',
    altMaxM: 'Quota max (m)',
    optional: 'Facoltativo',
    notMetres: 'Scrivi i metri, come 450',
    note: 'Sulla ferrata',
    noteHint: 'Dove inizia, o un link che la descrive',
    propose: 'Proponila per il catalogo',
    standing: {
      open: 'I moderatori vedono questa scheda e il tuo nome, mai le tue salite',
      waiting:
        'È in attesa di un moderatore. Se entra, le tue salite la seguono e restano private.',
      declined: 'Un moderatore l’ha rifiutata. Resta una tua ferrata personale.',
      accepted: 'È entrata nel catalogo e le tue salite l’hanno seguita',
    },
    news: {
      accepted: '«{{name}}» è entrata nel catalogo, e le tue salite l’hanno seguita. Grazie!',
      declined: '«{{name}}» non è stata aggiunta al catalogo. Resta una tua ferrata personale.',
    },
    notOnMap_one: 'La tua ferrata personale non ha una posizione, quindi non è sulla mappa',
    notOnMap_other:
      'Le tue {{count, number}} ferrate personali non hanno una posizione, quindi non sono sulla mappa',
    saveAndLog: 'Salva e registra una salita',
    delete: 'Elimina questa ferrata',
    deleteTitle: 'Eliminare «{{name}}»?',
    deleteMessage: 'Anche tutte le sue salite spariranno dal diario.',
    gone: 'Questa ferrata è stata eliminata',
    climb: {
      deleteTitle: 'Eliminare questa salita?',
      deleteMessage: 'Sparirà dal diario. La ferrata personale resta.',
    },
    write: {
      createOwnRoute: 'Ferrata personale',
      editOwnRoute: 'Modifica di una ferrata personale',
      removeOwnRoute: 'Eliminazione di una ferrata personale',
      createOwnClimb: 'Salita di una ferrata personale',
      editOwnClimb: 'Modifica di una salita',
      removeOwnClimb: 'Eliminazione di una salita',
    },
    refusal: {
      too_many_proposals: `Hai già ${PROPOSALS_MAX} ferrate in attesa di un moderatore`,
    },
  },
  de: {
    title: 'Eigener Steig',
    add: 'Eigenen Steig anlegen',
    addDetail: 'Für einen Steig, der in Cengia fehlt',
    notListed: 'Nicht im Katalog',
    notListedMessage: 'Versuch einen anderen Namen oder leg ihn als eigenen Steig an.',
    isPrivate:
      'Nur für dich. Zählt in den Summen deines Tourenbuchs, nicht für Statistik oder Abzeichen.',
    name: 'Name',
    place: 'Ort',
    placeHint: 'Tal, Region oder Land',
    gainM: 'Höhenmeter',
    altMaxM: 'Max. Höhe (m)',
    optional: 'Optional',
    notMetres: 'Gib Meter ein, etwa 450',
    note: 'Zum Steig',
    noteHint: 'Wo er beginnt, oder ein Link mit Beschreibung',
    propose: 'Für den Katalog vorschlagen',
    standing: {
      open: 'Die Moderation sieht dieses Formular und deinen Namen, nie deine Begehungen',
      waiting:
        'Er wartet auf die Moderation. Wird er aufgenommen, ziehen deine Begehungen um und bleiben privat.',
      declined: 'Die Moderation hat ihn abgelehnt. Er bleibt dein eigener Steig.',
      accepted: 'Er steht jetzt im Katalog, und deine Begehungen sind umgezogen',
    },
    news: {
      accepted: '„{{name}}“ steht jetzt im Katalog, und deine Begehungen sind mitgezogen. Danke!',
      declined: '„{{name}}“ wurde nicht in den Katalog aufgenommen. Er bleibt dein eigener Steig.',
    },
    notOnMap_one: 'Dein eigener Steig hat keine Position und fehlt deshalb auf der Karte',
    notOnMap_other:
      'Deine {{count, number}} eigenen Steige haben keine Position und fehlen deshalb auf der Karte',
    saveAndLog: 'Speichern und eintragen',
    delete: 'Diesen Steig löschen',
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage: 'Auch alle seine Begehungen verschwinden aus dem Tourenbuch.',
    gone: 'Dieser Steig wurde gelöscht',
    climb: {
      deleteTitle: 'Diese Begehung löschen?',
      deleteMessage: 'Sie verschwindet aus dem Tourenbuch. Dein eigener Steig bleibt.',
    },
    write: {
      createOwnRoute: 'Eigener Steig',
      editOwnRoute: 'Änderung eines eigenen Steigs',
      removeOwnRoute: 'Löschen eines eigenen Steigs',
      createOwnClimb: 'Begehung eines eigenen Steigs',
      editOwnClimb: 'Änderung einer Begehung',
      removeOwnClimb: 'Löschen einer Begehung',
    },
    refusal: {
      too_many_proposals: `Es warten schon ${PROPOSALS_MAX} deiner Steige auf die Moderation`,
    },
  },
});
