import { defineText } from './define';

export const outingForm = defineText({
  en: {
    title: 'Edit outing',
    meetAt: 'Meeting time',
    meetingPlace: 'Meeting place',
    places: 'Places, yours included',
    noLimit: 'No limit',
    group: 'Group',
    noGroup: 'No group',
    offer: 'Propose to the group',
    groupHint: 'Everyone in the group sees the outing, and is asked whether they are going.',
  },
  it: {
    title: 'Modifica l’uscita',
    meetAt: 'Ora del ritrovo',
    meetingPlace: 'Luogo del ritrovo',
    places: 'Posti, compreso il tuo',
    noLimit: 'Nessun limite',
    group: 'Gruppo',
    noGroup: 'Nessun gruppo',
    offer: 'Proponi al gruppo',
    groupHint: 'Tutto il gruppo vede l’uscita e può dire se partecipa.',
  },
  de: {
    title: 'Tour bearbeiten',
    meetAt: 'Uhrzeit des Treffens',
    meetingPlace: 'Treffpunkt',
    places: 'Plätze, mit deinem',
    noLimit: 'Unbegrenzt',
    group: 'Gruppe',
    noGroup: 'Keine Gruppe',
    offer: 'Der Gruppe vorschlagen',
    groupHint: 'Alle in der Gruppe sehen die Tour und werden gefragt, ob sie mitkommen.',
  },
});
