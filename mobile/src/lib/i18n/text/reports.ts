import { REPORTS_PER_DAY } from '@cengia/core/reports';

import { defineText } from './define';

export const reports = defineText({
  en: {
    open: 'Report or block {{name}}',
    title: { photo: 'Report this photo', review: 'Report this review', tip: 'Report this tip' },
    why: 'What is wrong with it? Its author is not told who reported it.',
    reason: 'Reason',
    reasons: {
      spam: 'Spam',
      offensive: 'Offensive',
      dangerous: 'False or dangerous',
      off_topic: 'Not this route',
      privacy: 'Privacy or copyright',
    },
    report: 'Report',
    signInReason: 'Sign in to report this',
    thanks: 'Thank you. A moderator will look at it.',
    already: 'You have reported this',
    staysHidden: 'Hidden from everyone else. Editing it does not bring it back.',
    hidden: 'Hidden after reports. Others cannot see it.',
    write: { createReport: 'Report' },
    refusal: {
      own_content: 'You cannot report what you posted yourself',
      report_quota: `Over the limit of ${REPORTS_PER_DAY} reports a day. It goes by itself the next day.`,
    },
  },
  it: {
    open: 'Segnala o blocca {{name}}',
    title: {
      photo: 'Segnala la foto',
      review: 'Segnala la recensione',
      tip: 'Segnala il consiglio',
    },
    why: 'Che cosa non va? L’autore non saprà chi ha fatto la segnalazione.',
    reason: 'Motivo',
    reasons: {
      spam: 'Spam',
      offensive: 'Offensivo',
      dangerous: 'Falso o pericoloso',
      off_topic: 'Fuori tema',
      privacy: 'Privacy o copyright',
    },
    report: 'Segnala',
    signInReason: 'Accedi per inviare la segnalazione',
    thanks: 'Grazie. Un moderatore controllerà.',
    already: 'Hai già inviato una segnalazione',
    staysHidden: 'Nascosto a tutti gli altri. Resta nascosto anche se lo modifichi.',
    hidden: 'Contenuto nascosto dopo le segnalazioni. Gli altri non lo vedono.',
    write: { createReport: 'Segnalazione' },
    refusal: {
      own_content: 'Non puoi segnalare ciò che hai pubblicato tu',
      report_quota: `Oltre il limite di ${REPORTS_PER_DAY} segnalazioni al giorno. Parte da sola il giorno dopo.`,
    },
  },
  de: {
    open: '{{name}} melden oder blockieren',
    title: { photo: 'Foto melden', review: 'Bewertung melden', tip: 'Tipp melden' },
    why: 'Was stimmt damit nicht? Die Person erfährt nicht, wer den Beitrag gemeldet hat.',
    reason: 'Grund',
    reasons: {
      spam: 'Spam',
      offensive: 'Anstößig',
      dangerous: 'Falsch oder gefährlich',
      off_topic: 'Nicht dieser Steig',
      privacy: 'Privatsphäre oder Urheberrecht',
    },
    report: 'Melden',
    signInReason: 'Melde dich an, um den Beitrag zu melden',
    thanks: 'Danke. Die Moderation sieht es sich an.',
    already: 'Du hast diesen Beitrag gemeldet',
    staysHidden: 'Für alle anderen ausgeblendet. Das bleibt auch nach einer Änderung so.',
    hidden: 'Nach Meldungen ausgeblendet. Andere sehen den Beitrag nicht.',
    write: { createReport: 'Meldung' },
    refusal: {
      own_content: 'Eigene Beiträge kannst du nicht melden',
      report_quota: `Mehr als ${REPORTS_PER_DAY} Meldungen an einem Tag. Am nächsten wird sie von selbst gesendet.`,
    },
  },
});
