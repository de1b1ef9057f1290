import { GROUPS_PER_MEMBER, MEMBERS_PER_GROUP } from '@cengia/core/groups';

import { defineText } from './define';

export const groups = defineText({
  en: {
    guestTitle: 'Climb together',
    guestMessage:
      'Plan one list with your friends or your club, and see what everyone has climbed.',
    gone: 'The group was deleted, or it takes a new invite to get in. Ask one of its members.',
    showMine: 'Show my groups',
    none: 'No groups yet',
    noneMessage: 'Start one for the people you climb with. To join theirs, open their invite link.',
    new: 'New group',
    create: 'Create group',
    rename: 'Rename group',
    name: 'Group name',
    namePlaceholder: 'Sunday climbers',
    note: 'Note for the group',
    memberCount_one: '{{count}} member',
    memberCount_other: '{{count}} members',
    quiet: 'No check-ins yet',
    quietMessage: 'When a member logs a climb, it shows here.',
    nextOuting: 'Next outing: {{day}}',
    tabs: {
      outings: 'Outings',
      list: 'List',
      feed: 'Feed',
      members: 'Members',
    },
    terms: {
      list: 'One list for everyone',
      listDetail: 'All members add routes and notes, with or without a signal.',
      feed: 'Each other’s climbs',
      feedDetail: 'The feed shows check-ins, and never their private notes.',
      privacy: 'For members only',
      privacyDetail: `Up to ${MEMBERS_PER_GROUP} people, who join by the invite link.`,
    },
    members: {
      places: '{{taken}} of {{total}} places',
      owner: 'Owner',
      since: 'Since {{day}}',
      removeTitle: 'Remove {{name}}?',
      removeMessage:
        'They lose the group’s list and feed, and can come back only with a new invite link.',
    },
    next: {
      title: 'What next',
      reason:
        'New to all of you, with no closure recorded for today, up to {{grade, grade}}: the grade that everyone has reached.',
      nothingLeft: 'Up to {{grade, grade}}, nothing is left that is new to all of you.',
      noGrade: 'Once every member has logged a climb, routes that suit you all will show here.',
    },
    leaveGroup: {
      title: 'Leave “{{name}}”?',
      message: 'Its list leaves your phone. The invite link will let you back in.',
      asOwner: 'The longest-standing member becomes its owner, and its list leaves your phone.',
      confirm: 'Leave',
      done: 'You have left the group',
    },
    removeGroup: {
      title: 'Delete “{{name}}”?',
      message: 'The group and its list go for every member. Everyone’s check-ins stay.',
      confirm: 'Delete',
      done: 'Group deleted',
    },
    write: {
      createGroup: 'New group',
      joinGroup: 'Join group',
      renameGroup: 'New group name',
      removeGroupMember: 'Member removed from a group',
      leaveGroup: 'Leave group',
      removeGroup: 'Delete group',
    },
    refusal: {
      group_full: 'Group full',
      removed_from_group: 'You were removed from this group',
      too_many_groups: `You can be in at most ${GROUPS_PER_MEMBER} groups`,
    },
  },
  it: {
    guestTitle: 'In ferrata insieme',
    guestMessage: 'Prepara una lista con gli amici o con il tuo club, e guarda le salite di tutti.',
    gone: 'Il gruppo è stato eliminato, oppure serve un nuovo invito per entrare. Chiedi a un membro.',
    showMine: 'Mostra i miei gruppi',
    none: 'Ancora nessun gruppo',
    noneMessage:
      'Creane uno per chi viene in ferrata con te. Per entrare nel loro, apri il link d’invito.',
    new: 'Nuovo gruppo',
    create: 'Crea il gruppo',
    rename: 'Rinomina il gruppo',
    name: 'Nome del gruppo',
    namePlaceholder: 'Quelli della domenica',
    note: 'Nota per il gruppo',
    memberCount_one: '{{count}} membro',
    memberCount_other: '{{count}} membri',
    quiet: 'Ancora nessuna salita',
    quietMessage: 'Quando un membro registra una salita, la trovi qui.',
    nextOuting: 'Prossima uscita: {{day}}',
    tabs: {
      outings: 'Uscite',
      list: 'Lista',
      feed: 'Attività',
      members: 'Membri',
    },
    terms: {
      list: 'Una lista per tutti',
      listDetail: 'Tutti aggiungono ferrate e note, anche senza campo.',
      feed: 'Le salite di tutti',
      feedDetail: 'Si vedono le salite, mai le loro note private.',
      privacy: 'Solo per i membri',
      privacyDetail: `Fino a ${MEMBERS_PER_GROUP} persone, che entrano con il link d’invito.`,
    },
    members: {
      places: '{{taken}} su {{total}} posti',
      owner: 'Responsabile',
      since: 'Iscrizione: {{day}}',
      removeTitle: 'Rimuovere {{name}}?',
      removeMessage:
        'Perderà la lista e l’attività del gruppo, e potrà rientrare solo con un nuovo link d’invito.',
    },
    next: {
      title: 'Da fare insieme',
      reason:
        'Nuove per tutti e senza chiusure note oggi. Fino a {{grade, grade}}: il grado che avete raggiunto tutti.',
      nothingLeft: 'Fino a {{grade, grade}} non resta nulla di nuovo per tutti.',
      noGrade:
        'Quando ogni membro avrà registrato una salita, qui troverete ferrate adatte a tutti.',
    },
    leaveGroup: {
      title: 'Uscire da «{{name}}»?',
      message: 'La sua lista sparisce dal tuo telefono. Puoi rientrare con il link d’invito.',
      asOwner:
        'Il gruppo passa a chi ne fa parte da più tempo, e la sua lista sparisce dal tuo telefono.',
      confirm: 'Esci',
      done: 'Hai lasciato il gruppo',
    },
    removeGroup: {
      title: 'Eliminare «{{name}}»?',
      message: 'Il gruppo e la sua lista spariscono per tutti. Le salite di ognuno restano.',
      confirm: 'Elimina',
      done: 'Gruppo eliminato',
    },
    write: {
      createGroup: 'Nuovo gruppo',
      joinGroup: 'Entra nel gruppo',
      renameGroup: 'Nuovo nome del gruppo',
      removeGroupMember: 'Membro rimosso da un gruppo',
      leaveGroup: 'Esci dal gruppo',
      removeGroup: 'Elimina il gruppo',
    },
    refusal: {
      group_full: 'Gruppo al completo',
      removed_from_group: 'Non fai più parte di questo gruppo',
      too_many_groups: `Puoi far parte al massimo di ${GROUPS_PER_MEMBER} gruppi`,
    },
  },
  de: {
    guestTitle: 'Gemeinsam unterwegs',
    guestMessage:
      'Plane eine Liste mit Freunden oder deinem Verein und sieh, was alle gegangen sind.',
    gone: 'Die Gruppe wurde gelöscht, oder du brauchst eine neue Einladung. Frag ein Mitglied.',
    showMine: 'Meine Gruppen zeigen',
    none: 'Noch keine Gruppen',
    noneMessage:
      'Gründe eine für deine Tourenpartner. Um ihrer beizutreten, öffne ihren Einladungslink.',
    new: 'Neue Gruppe',
    create: 'Gruppe gründen',
    rename: 'Gruppe umbenennen',
    name: 'Name der Gruppe',
    namePlaceholder: 'Sonntagskraxler',
    note: 'Notiz für die Gruppe',
    memberCount_one: '{{count}} Mitglied',
    memberCount_other: '{{count}} Mitglieder',
    quiet: 'Noch keine Begehungen',
    quietMessage: 'Trägt ein Mitglied eine Begehung ein, steht sie hier.',
    nextOuting: 'Nächste Tour: {{day}}',
    tabs: {
      outings: 'Touren',
      list: 'Liste',
      feed: 'Aktivität',
      members: 'Mitglieder',
    },
    terms: {
      list: 'Eine Liste für alle',
      listDetail: 'Alle fügen Steige und Notizen hinzu, auch ohne Empfang.',
      feed: 'Eure Begehungen',
      feedDetail: 'Ihr seht eure Begehungen, aber nie die privaten Notizen.',
      privacy: 'Nur für Mitglieder',
      privacyDetail: `Bis zu ${MEMBERS_PER_GROUP} Personen, die per Einladungslink beitreten.`,
    },
    members: {
      places: '{{taken}} von {{total}} Plätzen',
      owner: 'Leitung',
      since: 'Seit {{day}}',
      removeTitle: '{{name}} entfernen?',
      removeMessage:
        'Die Person verliert Liste und Aktivität der Gruppe und kommt nur mit einem neuen Einladungslink zurück.',
    },
    next: {
      title: 'Was als Nächstes?',
      reason:
        'Für euch alle neu, heute ohne bekannte Sperre, bis {{grade, grade}}: Diesen Grad haben alle erreicht.',
      nothingLeft: 'Bis {{grade, grade}} ist nichts mehr für euch alle neu.',
      noGrade:
        'Sobald alle eine Begehung eingetragen haben, stehen hier Steige, die zu euch passen.',
    },
    leaveGroup: {
      title: '„{{name}}“ verlassen?',
      message:
        'Ihre Liste verschwindet von deinem Handy. Per Einladungslink kannst du zurückkommen.',
      asOwner:
        'Wer am längsten dabei ist, übernimmt die Leitung. Die Liste verschwindet von deinem Handy.',
      confirm: 'Verlassen',
      done: 'Du hast die Gruppe verlassen',
    },
    removeGroup: {
      title: '„{{name}}“ löschen?',
      message: 'Die Gruppe und ihre Liste verschwinden für alle. Die Begehungen bleiben.',
      confirm: 'Löschen',
      done: 'Gruppe gelöscht',
    },
    write: {
      createGroup: 'Neue Gruppe',
      joinGroup: 'Gruppe beitreten',
      renameGroup: 'Neuer Gruppenname',
      removeGroupMember: 'Mitglied aus Gruppe entfernt',
      leaveGroup: 'Gruppe verlassen',
      removeGroup: 'Gruppe löschen',
    },
    refusal: {
      group_full: 'Gruppe voll',
      removed_from_group: 'Du wurdest aus dieser Gruppe entfernt',
      too_many_groups: `Du kannst in höchstens ${GROUPS_PER_MEMBER} Gruppen sein`,
    },
  },
});
