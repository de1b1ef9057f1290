import { PROPOSALS_MAX } from '@cengia/core/ownRoutes';

import { defineText } from './define';

export const ownRoutes = defineText({
  en: {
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
