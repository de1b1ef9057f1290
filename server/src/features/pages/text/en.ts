import type { Articles } from '../article';

export const en: Articles = {
  home: {
    title: 'Find your next via ferrata',
    description: 'Plan at home, climb with no signal, and log it at the hut.',
    sections: [
      [
        'The catalogue in your pocket',
        'Search routes by name, grade and gain, also offline. You need no account to look around.',
      ],
      [
        'Your logbook, and your friends',
        'Keep your climbs and lists, share photos and tips, and plan together in a group.',
      ],
    ],
  },

  privacy: {
    title: 'Privacy',
    description:
      'What Cengia knows of you, who can see it, and for how long. There are no adverts and no analytics, and nothing is sold.',
    sections: [
      [
        'As a guest',
        'The server stores nothing about you. It holds your network address in memory to limit abuse, and logs which kinds of request it gets, without addresses, names or texts. These pages set no cookies.',
      ],
      [
        'As a member',
        'You sign in with Google. We keep the name and the account identifier that Google gives us. We do not ask for your e-mail address.',
        'We store what you enter, in order to provide the service: check-ins, lists, favourites, groups, outings, photos, likes, reviews, tips, conditions, corrections, lines that you offer, reports and the members you block. From these come your statistics, badges, ranks and inbox. A photo’s location and other metadata are removed before anyone can see it.',
      ],
      [
        'Who sees what',
        'Everyone can see your display name, statistics, badges and ranks, the routes you climbed with their dates, ratings and conditions, and your photos, reviews and tips.',
        'A check-in that you keep to yourself, with its photos, is shown only to you. So are the times and partners of every climb, and your own routes. If you propose one of those, moderators see it with your name, but not your climbs of it.',
        'The notes on your check-ins and your favourites are shown only to you. So is a list, until you share it: then anyone with its link can read it, notes included. A group is shown to its members; an invitation shows its name, owner and size. An outing, with your answer and note, is shown only to its group and to those who join by its link; your kit list only to you. Moderators see reports, suggested corrections and offered lines.',
      ],
      [
        'Your position',
        'If you allow it, the app uses your position on the phone, for the map and for distances. It reaches our server only if you suggest it as a route’s parking place. Your fingerprint and face never reach the app.',
        'Recordings from a watch are read on your phone and stay there. A line that you offer holds only the part that you approved, with no times.',
      ],
      [
        'Other companies',
        'Google learns that you sign in to Cengia. Maps come from Mapbox, which sees your network address and the areas that you load, and counts the phones that use its maps. The app turns Mapbox’s telemetry off.',
      ],
      [
        'For how long',
        'Until you delete your account. It is then removed at once, and its last traces, backups included, are erased within 30 days. Only random codes remain, linked to no name or content; some tell your other phones to clear themselves.',
      ],
      [
        'Your rights',
        'In the app’s Settings you can export your data, change your name and delete your account. For any other request about your data, write to the operator, who is responsible for it. You can also complain to your data protection authority.',
      ],
    ],
  },

  terms: {
    title: 'Terms of use',
    description: 'You accept these terms when you sign in to Cengia.',
    sections: [
      [
        'You climb at your own risk',
        'A via ferrata can injure or kill. Grades, figures, tracks, closures and times come from open sources and from members, and some were labelled by a language model. Any of them can be wrong or out of date.',
        'No closure or report does not mean that a route is open or safe. Ask locally, watch the weather, carry the right equipment and trust what you see. In an emergency, call 112.',
      ],
      [
        'What you post',
        'It stays yours. You allow the operator to store it, resize it and show it in Cengia until you delete it. A correction or line that is accepted becomes part of the catalogue, and stays there.',
        'Post only what is true and yours to share. Harassment, hate, sexual or violent content, spam, other people’s private details and anything unlawful are not tolerated.',
      ],
      [
        'Moderation',
        'You can report any post, profile or shared list, and block any member. What three members report, other than a hazard warning, is hidden until a moderator has seen it. The operator can hide content and suspend accounts that break these terms. If you think that a decision is wrong, write to the operator.',
      ],
      [
        'The service',
        'Cengia is free of charge and provided as it is. It can change, pause or end. The operator is liable only as far as the law requires. You can leave at any time by deleting your account.',
      ],
    ],
  },

  deletion: {
    title: 'Delete your account',
    description: 'You can delete your Cengia account at any time. This cannot be undone.',
    sections: [
      [
        'In the app',
        'Open Profile, then Settings, then Delete account, and type the word that is shown. To keep your logbook, first choose Export my data.',
      ],
      [
        'Without the app',
        'Write to the operator with your display name. We hold no e-mail address of yours, so you will be asked for something that shows the account is yours.',
      ],
      [
        'What is deleted',
        'Your sign-ins, logbook, lists, badges, ranks, likes, photos, reviews and tips go at once. The last traces, backups included, are erased within 30 days.',
      ],
      [
        'What stays',
        'A group that you own passes to its longest-standing member, with its shared list. Notes that belong to the whole group stay; those under your name are deleted. Outings that you organise are deleted for everyone. Corrections and lines that were accepted stay in the catalogue, without your name.',
      ],
    ],
  },

  contact: {
    title: 'Contact',
    description: 'Write to the operator about your account, your data or a fault in the app.',
    sections: [
      ['In an emergency, call 112', 'Messages to Cengia do not reach mountain rescue.'],
      [
        'A wrong figure, or an offensive post',
        'The app is quickest: suggest a correction on the route’s page, or report the post. Both go to the moderators.',
      ],
    ],
  },
};
