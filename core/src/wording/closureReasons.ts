// The catalogue gives its reasons in English.
const TRANSLATIONS = new Map<string, Record<string, string>>(
  Object.entries({
    'Closed every winter': { it: 'Chiusa ogni inverno', de: 'Jeden Winter gesperrt' },
    'Closed every winter (no dates are published; November to April is shown)': {
      it: 'Chiusa ogni inverno (date non pubblicate; è indicato da novembre ad aprile)',
      de: 'Jeden Winter gesperrt (keine Daten veröffentlicht; angegeben ist November bis April)',
    },
    'Closed because of rockfall': {
      it: 'Chiusa per caduta massi',
      de: 'Wegen Steinschlags gesperrt',
    },
    'Private route open only on paid guided tours': {
      it: 'Percorso privato, accessibile solo con uscite guidate a pagamento',
      de: 'Privater Steig, nur mit kostenpflichtiger Führung zugänglich',
    },
    'Open from June to September only': {
      it: 'Aperta solo da giugno a settembre',
      de: 'Nur von Juni bis September geöffnet',
    },
    'Closed from the end of October until Easter (end shown as the latest possible Easter)': {
      it: 'Chiusa da fine ottobre a Pasqua (è indicata la data più tarda possibile)',
      de: 'Von Ende Oktober bis Ostern gesperrt (angegeben ist der späteste Ostertermin)',
    },
    'Closed from October until Easter (end shown as the latest possible Easter)': {
      it: 'Chiusa da ottobre a Pasqua (è indicata la data più tarda possibile)',
      de: 'Von Oktober bis Ostern gesperrt (angegeben ist der späteste Ostertermin)',
    },
    'Part of the route is marked closed in OpenStreetMap': {
      it: 'Un tratto risulta chiuso in OpenStreetMap',
      de: 'Ein Teil ist in OpenStreetMap als gesperrt eingetragen',
    },
    'Marked closed in OpenStreetMap': {
      it: 'Risulta chiusa in OpenStreetMap',
      de: 'In OpenStreetMap als gesperrt eingetragen',
    },
    'Still marked closed in OpenStreetMap, though its note ends in October 2025': {
      it: 'Risulta ancora chiusa in OpenStreetMap, anche se la nota scade a ottobre 2025',
      de: 'In OpenStreetMap noch als gesperrt eingetragen, obwohl der Vermerk im Oktober 2025 endet',
    },
    'Rock collapse on Cima Falkner': {
      it: 'Crollo su Cima Falkner',
      de: 'Felssturz an der Cima Falkner',
    },
    'Reported closed by Ferrate365': {
      it: 'Segnalata chiusa da Ferrate365',
      de: 'Laut Ferrate365 gesperrt',
    },
    'Reported under maintenance by Ferrate365': {
      it: 'Segnalata in manutenzione da Ferrate365',
      de: 'Laut Ferrate365 in Wartung',
    },
    'Reported closed by the municipality for maintenance': {
      it: 'Segnalata chiusa dal Comune per manutenzione',
      de: 'Laut Gemeinde wegen Wartung gesperrt',
    },
    'Reported closed by the CAI after a landslide': {
      it: 'Segnalata chiusa dal CAI dopo una frana',
      de: 'Laut CAI nach einem Erdrutsch gesperrt',
    },
    'Landslide on Croda Marcora': {
      it: 'Frana sulla Croda Marcora',
      de: 'Erdrutsch an der Croda Marcora',
    },
    Landslide: { it: 'Frana', de: 'Erdrutsch' },
    'Rockfall danger, shut since 2017': {
      it: 'Pericolo di caduta massi, chiusa dal 2017',
      de: 'Steinschlaggefahr, seit 2017 gesperrt',
    },
    'One section noted as fenced off in January 2022': {
      it: 'Un tratto risultava transennato a gennaio 2022',
      de: 'Ein Abschnitt war im Januar 2022 als abgezäunt vermerkt',
    },
    'Reported closed': { it: 'Segnalata chiusa', de: 'Als gesperrt gemeldet' },
    'Reported closed after rockfall': {
      it: 'Segnalata chiusa dopo una caduta massi',
      de: 'Nach Steinschlag als gesperrt gemeldet',
    },
    'Reported closed after a landslide': {
      it: 'Segnalata chiusa dopo una frana',
      de: 'Nach einem Erdrutsch als gesperrt gemeldet',
    },
    'Reported closed by order': {
      it: 'Segnalata chiusa con ordinanza',
      de: 'Als behördlich gesperrt gemeldet',
    },
    'Reported closed because of damage': {
      it: 'Segnalata chiusa per danni',
      de: 'Wegen Schäden als gesperrt gemeldet',
    },
    'Reported dismantled': { it: 'Segnalata come smantellata', de: 'Als abgebaut gemeldet' },
    'One section was reported closed': {
      it: 'Un tratto è stato segnalato chiuso',
      de: 'Ein Abschnitt wurde als gesperrt gemeldet',
    },
    'Its approach was reported closed after rockfall': {
      it: 'Avvicinamento segnalato chiuso dopo una caduta massi',
      de: 'Der Zustieg wurde nach Steinschlag als gesperrt gemeldet',
    },
    'Closed every year to protect wildlife': {
      it: 'Chiusa ogni anno a tutela della fauna',
      de: 'Jedes Jahr zum Schutz der Tierwelt gesperrt',
    },
    'Closed every winter, and from 16 September to 14 October': {
      it: 'Chiusa ogni inverno e dal 16 settembre al 14 ottobre',
      de: 'Jeden Winter und vom 16. September bis 14. Oktober gesperrt',
    },
  }),
);

const BEFORE_YEAR = /(?= \(\d{4}\)$)/;

/** A closure's reason in the given language. A moderator's own words are shown as written. */
export function closureReason(reason: string, language = 'en'): string {
  const [words = '', year = ''] = reason.split(BEFORE_YEAR);

  return (TRANSLATIONS.get(words)?.[language] ?? words) + year;
}
