import { defineText } from './define';

export const profile = defineText({
  en: {
    tabs: { stats: 'Stats', logbook: 'Logbook', photos: 'Photos' },
    settings: 'Settings',
    reputation: '{{points}} reputation',
    routes: 'Routes',
    highest: 'Highest',
    totalGain: 'Total gain',
    perMonth: 'Check-ins per month',
    monthBar_one: '{{month}}: {{count}} check-in',
    monthBar_other: '{{month}}: {{count}} check-ins',
    byGrade: 'Routes by grade',
    guestTitle: 'Keep a logbook',
    guestMessage:
      'Log each climb in two taps, with or without a signal, and watch the metres add up.',
    write: { editMe: 'Change to your profile' },
  },
  it: {
    tabs: { stats: 'Statistiche', logbook: 'Diario', photos: 'Foto' },
    settings: 'Impostazioni',
    reputation: 'Reputazione {{points}}',
    routes: 'Ferrate',
    highest: 'Quota max',
    totalGain: 'Dislivello',
    perMonth: 'Salite al mese',
    monthBar_one: '{{month}}: {{count}} salita',
    monthBar_other: '{{month}}: {{count}} salite',
    byGrade: 'Ferrate per grado',
    guestTitle: 'Tieni un diario',
    guestMessage:
      'Registra ogni salita in due tocchi, anche senza segnale, e guarda crescere i metri.',
    write: { editMe: 'Modifica del profilo' },
  },
  de: {
    tabs: { stats: 'Statistik', logbook: 'Tourenbuch', photos: 'Fotos' },
    settings: 'Einstellungen',
    reputation: 'Reputation {{points}}',
    routes: 'Steige',
    highest: 'Max. Höhe',
    totalGain: 'Höhenmeter',
    perMonth: 'Begehungen pro Monat',
    monthBar_one: '{{month}}: {{count}} Begehung',
    monthBar_other: '{{month}}: {{count}} Begehungen',
    byGrade: 'Steige nach Grad',
    guestTitle: 'Führe ein Tourenbuch',
    guestMessage:
      'Trag jede Tour mit zwei Fingertipps ein, auch ohne Empfang, und sammle Höhenmeter.',
    write: { editMe: 'Änderung deines Profils' },
  },
});
