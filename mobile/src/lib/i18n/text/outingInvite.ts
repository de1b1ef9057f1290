import { defineText } from './define';

export const outingInvite = defineText({
  en: {
    title: 'Invite to the outing',
    terms:
      'Anyone with this link can join, and then sees where you will be and when. The link itself shows nothing.',
    notYet: 'You can invite others once the outing has reached the server.',
    inGroup: 'Put it in a group',
    renewMessage: 'The old one stops working. Everyone who has joined stays.',
    join: {
      title: 'You are invited to an outing',
      signInReason: 'Sign in to join this outing',
      private: 'For its people only',
      privateDetail: 'Join to see the route, the day and who is going. They will see your name.',
      free: 'No promise yet',
      freeDetail: 'You say afterwards whether you are going.',
    },
  },
  it: {
    title: 'Invita all’uscita',
    terms:
      'Chiunque abbia questo link può unirsi, e vedere dove sarete e quando. Il link da solo non mostra nulla.',
    notYet: 'Potrai invitare altri quando l’uscita sarà arrivata al server.',
    inGroup: 'Mettila in un gruppo',
    renewMessage: 'Quello vecchio smette di funzionare. Chi si è già unito resta.',
    join: {
      title: 'Hai un invito per un’uscita',
      signInReason: 'Accedi per unirti all’uscita',
      private: 'Solo per chi ne fa parte',
      privateDetail:
        'Unisciti per vedere ferrata, giorno e partecipanti. Loro vedranno il tuo nome.',
      free: 'Nessun impegno',
      freeDetail: 'Dirai dopo se ci sarai.',
    },
  },
  de: {
    title: 'Zur Tour einladen',
    terms:
      'Wer diesen Link hat, kann beitreten und sieht dann, wann ihr wo seid. Der Link selbst verrät nichts.',
    notYet: 'Du kannst andere einladen, sobald die Tour auf dem Server ist.',
    inGroup: 'In eine Gruppe stellen',
    renewMessage: 'Der alte gilt dann nicht mehr. Wer schon beigetreten ist, bleibt.',
    join: {
      title: 'Du bist zu einer Tour eingeladen',
      signInReason: 'Melde dich an, um der Tour beizutreten',
      private: 'Nur für die Beteiligten',
      privateDetail:
        'Tritt bei, um Steig, Tag und Teilnehmende zu sehen. Sie sehen dann deinen Namen.',
      free: 'Noch keine Zusage',
      freeDetail: 'Ob du mitkommst, sagst du danach.',
    },
  },
});
