import { defineText } from './define';

export const outbox = defineText({
  en: {
    sentLater: 'No signal. It will be sent when you are back online.',
    waiting: 'Waiting to send',
    failed: 'Not sent',
  },
  it: {
    sentLater: 'Nessun segnale. L’invio partirà quando torni online.',
    waiting: 'In attesa di invio',
    failed: 'Invio non riuscito',
  },
  de: {
    sentLater: 'Kein Empfang. Wird gesendet, sobald du online bist.',
    waiting: 'Wartet auf Versand',
    failed: 'Nicht gesendet',
  },
});
