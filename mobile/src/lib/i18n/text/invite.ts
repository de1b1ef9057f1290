import { MEMBERS_PER_GROUP } from '@cengia/core/groups';

import { defineText } from './define';

export const invite = defineText({
  en: {
    open: 'Invite',
    title: 'Invite to the group',
    places_one: 'Anyone with this link can join. There is {{count}} place left.',
    places_other: 'Anyone with this link can join. There are {{count}} places left.',
    notYet: 'You can invite others once the group has reached the server.',
    renew: 'Make a new link',
    renewTitle: 'Replace the invite link?',
    renewMessage:
      'The old one stops working, and all members stay. The new one also lets in anyone you removed, if they are given it.',
    renewed: 'The old link no longer works',
    copy: 'Copy link',
    copied: 'Link copied',
    notCopied: 'The link could not be copied',
    join: {
      title: 'Invitation',
      runBy: 'Run by {{name}}',
      signInReason: 'Sign in to join this group',
      ifMember: 'Sign in if you are a member',
      waiting: 'You will join as soon as the server answers.',
      fullMessage: `All ${MEMBERS_PER_GROUP} places are taken. The link works again when someone leaves.`,
      removedMessage: 'This link no longer lets you in.',
    },
  },
  it: {
    open: 'Invita',
    title: 'Invita nel gruppo',
    places_one: 'Chiunque abbia questo link può entrare. Resta {{count}} posto.',
    places_other: 'Chiunque abbia questo link può entrare. Restano {{count}} posti.',
    notYet: 'Potrai invitare altri quando il gruppo sarà arrivato al server.',
    renew: 'Crea un nuovo link',
    renewTitle: 'Sostituire il link di invito?',
    renewMessage:
      'Quello vecchio smette di funzionare e i membri restano. Con il nuovo può rientrare anche chi hai rimosso, se lo riceve.',
    renewed: 'Il vecchio link non funziona più',
    copy: 'Copia il link',
    copied: 'Link copiato',
    notCopied: 'Impossibile copiare il link',
    join: {
      title: 'Invito',
      runBy: 'Gestito da {{name}}',
      signInReason: 'Accedi per entrare nel gruppo',
      ifMember: 'Accedi se ne fai già parte',
      waiting: 'Entrerai appena il server risponde.',
      fullMessage: `Tutti i ${MEMBERS_PER_GROUP} posti sono occupati. Il link torna valido quando qualcuno esce.`,
      removedMessage: 'Con questo link non puoi più entrare.',
    },
  },
  de: {
    open: 'Einladen',
    title: 'In die Gruppe einladen',
    places_one: 'Wer diesen Link hat, kann beitreten. {{count}} Platz ist noch frei.',
    places_other: 'Wer diesen Link hat, kann beitreten. {{count}} Plätze sind noch frei.',
    notYet: 'Du kannst andere einladen, sobald die Gruppe auf dem Server ist.',
    renew: 'Neuen Link erstellen',
    renewTitle: 'Einladungslink ersetzen?',
    renewMessage:
      'Der alte gilt dann nicht mehr, alle Mitglieder bleiben. Auch wer entfernt wurde, kann mit dem neuen wieder beitreten.',
    renewed: 'Der alte Link funktioniert nicht mehr',
    copy: 'Link kopieren',
    copied: 'Link kopiert',
    notCopied: 'Der Link ließ sich nicht kopieren',
    join: {
      title: 'Einladung',
      runBy: 'Geleitet von {{name}}',
      signInReason: 'Melde dich an, um beizutreten',
      ifMember: 'Als Mitglied anmelden',
      waiting: 'Du trittst bei, sobald der Server antwortet.',
      fullMessage: `Alle ${MEMBERS_PER_GROUP} Plätze sind belegt. Der Link gilt wieder, sobald jemand austritt.`,
      removedMessage: 'Mit diesem Link kommst du nicht mehr hinein.',
    },
  },
});
