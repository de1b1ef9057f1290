import { GUESTS_PER_OUTING, OUTINGS_PER_GROUP, OUTINGS_PER_MEMBER } from '@cengia/core/outings';

import { defineText } from './define';

/** What the inbox and the list of unsent changes say of outings. */
export const outingNews = defineText({
  en: {
    changed: {
      planned: '{{actor}} plans {{route}} for {{day}}. Are you going?',
      moved: '{{actor}} moved the outing to {{route}}. It is now on {{day}}',
      rearranged: '{{actor}} changed the routes, times or meeting place for {{route}} on {{day}}',
      cancelled: 'The outing to {{route}} on {{day}} is cancelled',
      resumed: 'The outing to {{route}} on {{day}} is on again',
      removed: 'You are no longer part of the outing to {{route}} on {{day}}',
    },
    answered: {
      joined: '{{actor}} joined your outing to {{route}} on {{day}}',
      going: '{{actor}} is going to {{route}} on {{day}}',
      maybe: '{{actor}} may go to {{route}} on {{day}}',
      cant: '{{actor}} is not going to {{route}} on {{day}}',
    },
    closed: '{{route}} is closed on {{day}}, the day of your outing',
    retired: '{{route}} has left the catalogue. Check it before your outing on {{day}}',
    hazard: 'Reported on {{route}}, your outing on {{day}}: {{hazard}}',
    write: {
      createOuting: 'New outing',
      editOuting: 'Change to an outing',
      removeFromOuting: 'Person removed from an outing',
      removeOuting: 'Delete outing',
      joinOuting: 'Join outing',
      answerOuting: 'Answer to an outing',
      tickKit: 'Kit list',
      leaveOuting: 'Leave outing',
    },
    refusal: {
      outing_full: 'Every place is taken',
      removed_from_outing: 'You are no longer part of this outing',
      too_many_guests: `${GUESTS_PER_OUTING} people have come by this link, which is all that it lets in`,
      group_outings_full: `A group can have up to ${OUTINGS_PER_GROUP} coming outings`,
      too_many_outings: `You can keep up to ${OUTINGS_PER_MEMBER} outings. Delete some past ones.`,
    },
  },
  it: {
    changed: {
      planned: '{{actor}} propone un’uscita per {{day}}: {{route}}. Ci sarai?',
      moved: '{{route}}: {{actor}} ha spostato l’uscita a {{day}}',
      rearranged:
        '{{route}}: {{actor}} ha cambiato ferrate, orari o ritrovo dell’uscita di {{day}}',
      cancelled: '{{route}}: l’uscita di {{day}} è annullata',
      resumed: '{{route}}: l’uscita di {{day}} è di nuovo in programma',
      removed: '{{route}}: non fai più parte dell’uscita di {{day}}',
    },
    answered: {
      joined: '{{route}}: {{actor}} ha aperto l’invito per {{day}}',
      going: '{{route}}: {{actor}} ci sarà {{day}}',
      maybe: '{{route}}: {{actor}} è in forse per {{day}}',
      cant: '{{route}}: {{actor}} non ci sarà {{day}}',
    },
    closed: '{{route}} risulta chiusa {{day}}, il giorno della tua uscita',
    retired: '{{route}} non è più in catalogo. Informati prima dell’uscita di {{day}}',
    hazard: 'Segnalazione per {{route}}, la tua uscita di {{day}}: {{hazard}}',
    write: {
      createOuting: 'Nuova uscita',
      editOuting: 'Modifica di un’uscita',
      removeFromOuting: 'Persona rimossa da un’uscita',
      removeOuting: 'Elimina l’uscita',
      joinOuting: 'Unisciti all’uscita',
      answerOuting: 'Risposta a un’uscita',
      tickKit: 'Lista del materiale',
      leaveOuting: 'Lascia l’uscita',
    },
    refusal: {
      outing_full: 'Tutti i posti sono occupati',
      removed_from_outing: 'Non fai più parte di questa uscita',
      too_many_guests: `Con questo link sono già entrate ${GUESTS_PER_OUTING} persone, il massimo possibile`,
      group_outings_full: `Un gruppo può avere fino a ${OUTINGS_PER_GROUP} uscite in programma`,
      too_many_outings: `Puoi tenere fino a ${OUTINGS_PER_MEMBER} uscite. Eliminane qualcuna passata.`,
    },
  },
  de: {
    changed: {
      planned: '{{actor}} plant {{route}} für {{day}} – kommst du mit?',
      moved: '{{actor}} hat die Tour {{route}} auf {{day}} verschoben',
      rearranged: '{{actor}} hat Steige, Zeiten oder Treffpunkt für {{route}} am {{day}} geändert',
      cancelled: 'Die Tour {{route}} am {{day}} ist abgesagt',
      resumed: 'Die Tour {{route}} am {{day}} findet doch statt',
      removed: 'Du bist bei der Tour {{route}} am {{day}} nicht mehr dabei',
    },
    answered: {
      joined: '{{actor}} ist deiner Tour {{route}} am {{day}} beigetreten',
      going: '{{actor}} ist bei {{route}} am {{day}} dabei',
      maybe: '{{actor}} ist bei {{route}} am {{day}} vielleicht dabei',
      cant: '{{actor}} ist bei {{route}} am {{day}} nicht dabei',
    },
    closed: '{{route}} ist am {{day}}, dem Tag deiner Tour, gesperrt',
    retired: '{{route}} ist nicht mehr im Katalog. Erkundige dich vor deiner Tour am {{day}}',
    hazard: 'Gemeldet für {{route}}, deine Tour am {{day}}: {{hazard}}',
    write: {
      createOuting: 'Neue Tour',
      editOuting: 'Änderung einer Tour',
      removeFromOuting: 'Person aus einer Tour entfernt',
      removeOuting: 'Tour löschen',
      joinOuting: 'Der Tour beitreten',
      answerOuting: 'Antwort zu einer Tour',
      tickKit: 'Packliste',
      leaveOuting: 'Tour verlassen',
    },
    refusal: {
      outing_full: 'Alle Plätze sind belegt',
      removed_from_outing: 'Du bist bei dieser Tour nicht mehr dabei',
      too_many_guests: `Über diesen Link sind schon ${GUESTS_PER_OUTING} Personen gekommen, mehr gehen nicht`,
      group_outings_full: `Eine Gruppe kann bis zu ${OUTINGS_PER_GROUP} anstehende Touren haben`,
      too_many_outings: `Du kannst bis zu ${OUTINGS_PER_MEMBER} Touren behalten. Lösche ein paar vergangene.`,
    },
  },
});
