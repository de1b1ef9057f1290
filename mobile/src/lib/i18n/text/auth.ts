import { defineText } from './define';

export const auth = defineText({
  en: {
    withGoogle: 'Sign in with Google',
    why: 'An account keeps your climbs and lists safe, and brings them to any phone you use.',
    needsSignal: 'Signing in needs a connection',
    acceptance: 'By signing in you accept the terms of use.',
    terms: 'Terms of use',
    privacy: 'Privacy',
    refusal: {
      account_deleted: 'This account has been deleted',
      sign_in_needed: 'Sign in to do this',
      sign_in_refused: 'Google did not confirm this sign-in',
      google_unreachable: 'Google cannot be reached. Try again shortly.',
      suspended: 'This account is suspended',
      unknown_return_url: 'This server does not let this version of the app sign in',
    },
  },
  it: {
    withGoogle: 'Accedi con Google',
    why: 'Con un account salite e liste restano al sicuro e ti seguono su ogni telefono.',
    needsSignal: 'Per accedere serve una connessione',
    acceptance: 'Accedendo accetti le condizioni d’uso.',
    terms: 'Condizioni d’uso',
    privacy: 'Privacy',
    refusal: {
      account_deleted: 'Questo account è stato eliminato',
      sign_in_needed: 'Accedi per continuare',
      sign_in_refused: 'Google non ha confermato l’accesso',
      google_unreachable: 'Google non è raggiungibile. Riprova tra poco.',
      suspended: 'Questo account è sospeso',
      unknown_return_url: 'Questo server non consente l’accesso da questa versione dell’app',
    },
  },
  de: {
    withGoogle: 'Mit Google anmelden',
    why: 'Mit einem Konto sind deine Touren und Listen gesichert und auf jedem Handy dabei.',
    needsSignal: 'Zum Anmelden brauchst du eine Verbindung',
    acceptance: 'Mit der Anmeldung akzeptierst du die Nutzungsbedingungen.',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    refusal: {
      account_deleted: 'Dieses Konto wurde gelöscht',
      sign_in_needed: 'Melde dich dafür an',
      sign_in_refused: 'Google hat die Anmeldung nicht bestätigt',
      google_unreachable: 'Google ist nicht erreichbar. Versuch es gleich noch einmal.',
      suspended: 'Dieses Konto ist gesperrt',
      unknown_return_url: 'Dieser Server erlaubt keine Anmeldung mit dieser App-Version',
    },
  },
});
