import type { Articles } from '../article';

export const it: Articles = {
  home: {
    title: 'Trova la tua prossima ferrata',
    description: 'Pianifica a casa, sali senza segnale e registra tutto al rifugio.',
    sections: [
      [
        'Il catalogo in tasca',
        'Cerca le ferrate per nome, difficoltà e dislivello, anche offline. Per dare un’occhiata non serve un account.',
      ],
      [
        'Il tuo diario, i tuoi amici',
        'Conserva salite e liste, condividi foto e consigli, e organizza le uscite in gruppo.',
      ],
    ],
  },

  privacy: {
    title: 'Privacy',
    description:
      'Che cosa sa di te Cengia, chi può vederlo e per quanto tempo. Non ci sono pubblicità né strumenti di analisi, e nulla viene venduto.',
    sections: [
      [
        'Come ospite',
        'Il server non salva nulla su di te. Tiene in memoria il tuo indirizzo di rete per limitare gli abusi e registra i tipi di richiesta che riceve, senza indirizzi, nomi o testi. Queste pagine non usano cookie.',
      ],
      [
        'Come membro',
        'Accedi con Google. Conserviamo il nome e l’identificativo dell’account che Google ci comunica. Non chiediamo il tuo indirizzo e-mail.',
        'Per offrirti il servizio salviamo ciò che inserisci: salite, liste, preferiti, gruppi, uscite, foto, mi piace, recensioni, consigli, condizioni, correzioni, tracce proposte, segnalazioni e i membri che blocchi. Da qui derivano statistiche, distintivi, classifiche e notifiche. La posizione e gli altri metadati di una foto vengono rimossi prima che qualcuno possa vederla.',
      ],
      [
        'Chi vede che cosa',
        'Tutti possono vedere il tuo nome, le statistiche, i distintivi e i piazzamenti, le ferrate che hai salito con date, voti e condizioni, e le tue foto, le recensioni e i consigli.',
        'Una salita che tieni per te, con le sue foto, è mostrata solo a te. Lo stesso vale per orari e compagni di ogni salita e per le tue ferrate personali. Se ne proponi una, i moderatori la vedono con il tuo nome, ma senza le tue salite.',
        'Le note delle salite e i preferiti sono mostrati solo a te. Lo stesso vale per una lista, finché non la condividi: da allora chiunque abbia il link può leggerla, note comprese. Un gruppo è visibile ai suoi membri; un invito ne mostra nome, proprietario e numero di membri. Un’uscita, con la tua risposta e la tua nota, è visibile solo al suo gruppo e a chi si unisce con il link; la lista del materiale solo a te. I moderatori vedono le segnalazioni, le correzioni e le tracce proposte.',
      ],
      [
        'La tua posizione',
        'Se lo consenti, l’app usa la tua posizione sul telefono, per la mappa e le distanze. Arriva al nostro server solo se la proponi come parcheggio di una ferrata. L’impronta e il volto non arrivano mai all’app.',
        'Le registrazioni dell’orologio vengono lette sul tuo telefono e vi restano. Una traccia proposta contiene solo la parte che hai approvato, senza orari.',
      ],
      [
        'Altre aziende',
        'Google viene a sapere che accedi a Cengia. Le mappe sono di Mapbox, che vede il tuo indirizzo di rete e le zone che carichi, e conta i telefoni che usano le sue mappe. L’app disattiva la telemetria di Mapbox.',
      ],
      [
        'Per quanto tempo',
        'Finché non elimini l’account. A quel punto viene rimosso subito, e le ultime tracce, backup compresi, sono cancellate entro 30 giorni. Restano solo codici casuali, non legati a nomi o contenuti; alcuni dicono agli altri tuoi telefoni di cancellare i dati.',
      ],
      [
        'I tuoi diritti',
        'Nelle Impostazioni dell’app puoi esportare i tuoi dati, cambiare nome ed eliminare l’account. Per ogni altra richiesta sui tuoi dati scrivi al gestore, che è il titolare del trattamento. Puoi anche presentare reclamo all’autorità per la protezione dei dati.',
      ],
    ],
  },

  terms: {
    title: 'Termini d’uso',
    description: 'Accedendo a Cengia accetti questi termini.',
    sections: [
      [
        'Sali a tuo rischio',
        'In ferrata ci si può ferire o morire. Difficoltà, dati, tracce, chiusure e tempi provengono da fonti aperte e dai membri, e alcuni sono stati etichettati da un modello linguistico. Ognuno può essere sbagliato o superato.',
        'L’assenza di chiusure o segnalazioni non significa che una ferrata sia aperta o sicura. Informati sul posto, controlla il meteo, porta l’attrezzatura adatta e fidati di ciò che vedi. In caso di emergenza chiama il 112.',
      ],
      [
        'Ciò che pubblichi',
        'Resta tuo. Consenti al gestore di conservarlo, ridimensionarlo e mostrarlo in Cengia finché non lo elimini. Una correzione o traccia accettata entra nel catalogo e vi rimane.',
        'Pubblica solo ciò che è vero e che hai il diritto di condividere. Non sono tollerati molestie, odio, contenuti sessuali o violenti, spam, dati privati altrui e qualsiasi contenuto illecito.',
      ],
      [
        'Moderazione',
        'Puoi segnalare ogni contributo, profilo o lista condivisa e bloccare qualsiasi membro. Ciò che tre membri segnalano, salvo gli avvisi di pericolo, resta nascosto finché un moderatore non lo esamina. Il gestore può nascondere i contenuti e sospendere gli account che violano questi termini. Se una decisione ti sembra sbagliata, scrivi al gestore.',
      ],
      [
        'Il servizio',
        'Cengia è gratuita e fornita così com’è. Può cambiare, fermarsi o chiudere. Il gestore risponde solo nei limiti imposti dalla legge. Puoi andartene in qualsiasi momento eliminando l’account.',
      ],
    ],
  },

  deletion: {
    title: 'Elimina il tuo account',
    description: 'Puoi eliminare il tuo account Cengia quando vuoi. Non si può annullare.',
    sections: [
      [
        'Nell’app',
        'Apri Profilo, poi Impostazioni, poi Elimina account, e scrivi la parola indicata. Per conservare il diario, scegli prima Esporta i miei dati.',
      ],
      [
        'Senza l’app',
        'Scrivi al gestore indicando il nome che usi in Cengia. Non abbiamo il tuo indirizzo e-mail, quindi ti sarà chiesto di dimostrare che l’account è tuo.',
      ],
      [
        'Che cosa viene eliminato',
        'Accessi, diario, liste, distintivi, piazzamenti, mi piace, foto, recensioni e consigli spariscono subito. Le ultime tracce, backup compresi, sono cancellate entro 30 giorni.',
      ],
      [
        'Che cosa resta',
        'Un tuo gruppo passa al membro che ne fa parte da più tempo, con la lista condivisa. Le note di tutto il gruppo restano; quelle a tuo nome vengono eliminate. Le uscite che organizzi vengono eliminate per tutti. Le correzioni e le tracce accettate restano nel catalogo, senza il tuo nome.',
      ],
    ],
  },

  contact: {
    title: 'Contatti',
    description: 'Scrivi al gestore per il tuo account, i tuoi dati o un problema dell’app.',
    sections: [
      [
        'In caso di emergenza chiama il 112',
        'I messaggi a Cengia non arrivano al soccorso alpino.',
      ],
      [
        'Un dato sbagliato o un contenuto offensivo',
        'Fai prima dall’app: proponi una correzione nella pagina della ferrata, oppure segnala il contenuto. In entrambi i casi avvisi i moderatori.',
      ],
    ],
  },
};
