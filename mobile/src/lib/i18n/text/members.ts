import { defineText } from './define';

export const members = defineText({
  en: {
    title: 'Member',
    ownTitle: 'Your public profile',
    step: { checkIn: 'Climbed', review: 'Review', tip: 'Tip', badge: 'Badge' },
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    quiet: 'No activity yet',
    quietMessage: 'Climbs, reviews, tips, photos and badges appear here.',
    blocked: 'You have blocked this member',
    blockedMessage: 'Unblock them with the button at the top to see what they post.',
  },
  it: {
    title: 'Membro',
    ownTitle: 'Il tuo profilo pubblico',
    step: { checkIn: 'Salita', review: 'Recensione', tip: 'Consiglio', badge: 'Distintivo' },
    photos_one: '{{count}} foto',
    photos_other: '{{count}} foto',
    quiet: 'Ancora nessuna attività',
    quietMessage: 'Qui compaiono salite, recensioni, consigli, foto e distintivi.',
    blocked: 'Hai bloccato questa persona',
    blockedMessage: 'Sbloccala con il pulsante in alto per vedere ciò che pubblica.',
  },
  de: {
    title: 'Mitglied',
    ownTitle: 'Öffentliches Profil',
    step: { checkIn: 'Begehung', review: 'Bewertung', tip: 'Tipp', badge: 'Abzeichen' },
    photos_one: '{{count}} Foto',
    photos_other: '{{count}} Fotos',
    quiet: 'Noch keine Aktivität',
    quietMessage: 'Hier erscheinen Begehungen, Bewertungen, Tipps, Fotos und Abzeichen.',
    blocked: 'Du hast dieses Mitglied blockiert',
    blockedMessage: 'Heb die Blockierung oben auf, um seine Beiträge zu sehen.',
  },
});
