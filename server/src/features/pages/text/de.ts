import type { Articles } from '../article';

export const de: Articles = {
  home: {
    title: 'Finde deinen nächsten Klettersteig',
    description: 'Zu Hause planen, ohne Empfang klettern, auf der Hütte eintragen.',
    sections: [
      [
        'Der Katalog in der Tasche',
        'Such Steige nach Name, Schwierigkeit und Aufstieg, auch offline. Zum Umschauen brauchst du kein Konto.',
      ],
      [
        'Dein Tourenbuch, deine Freunde',
        'Sammle Begehungen und Listen, teile Fotos und Tipps und plane gemeinsam in einer Gruppe.',
      ],
    ],
  },

  privacy: {
    title: 'Datenschutz',
    description:
      'Was Cengia über dich weiß, wer es sehen kann und wie lange. Es gibt keine Werbung und keine Nutzungsanalyse, und nichts wird verkauft.',
    sections: [
      [
        'Als Gast',
        'Der Server speichert nichts über dich. Er hält deine Netzwerkadresse im Arbeitsspeicher, um Missbrauch zu begrenzen, und protokolliert die Art der Anfragen, ohne Adressen, Namen oder Texte. Diese Seiten setzen keine Cookies.',
      ],
      [
        'Als Mitglied',
        'Du meldest dich mit Google an. Wir speichern den Namen und die Kontokennung, die Google uns nennt. Nach deiner E-Mail-Adresse fragen wir nicht.',
        'Um den Dienst anzubieten, speichern wir, was du eingibst: Begehungen, Listen, Favoriten, Gruppen, Touren, Fotos, Likes, Bewertungen, Tipps, Verhältnisse, Korrekturen, angebotene Tracks, Meldungen und wen du blockierst. Daraus entstehen deine Statistik, Abzeichen, Ränge und Mitteilungen. Standort und andere Metadaten eines Fotos werden entfernt, bevor es jemand sehen kann.',
      ],
      [
        'Wer was sieht',
        'Alle sehen deinen Anzeigenamen, deine Statistik, Abzeichen und Ränge, deine begangenen Steige mit Datum, Sternen und Verhältnissen sowie deine Fotos, Bewertungen und Tipps.',
        'Eine Begehung, die du für dich behältst, wird samt Fotos nur dir gezeigt. Das gilt auch für Zeiten und Begleitung jeder Tour und für deine eigenen Steige. Schlägst du einen davon vor, sieht ihn die Moderation mit deinem Namen, aber ohne deine Begehungen.',
        'Die Notizen zu deinen Begehungen und deine Favoriten werden nur dir gezeigt. Das gilt auch für eine Liste, bis du sie teilst: Dann können alle mit dem Link sie lesen, samt Notizen. Eine Gruppe sehen ihre Mitglieder; eine Einladung zeigt ihren Namen, wem sie gehört und wie groß sie ist. Eine Tour, samt deiner Antwort und Notiz, sehen nur ihre Gruppe und wer über ihren Link beitritt; deine Packliste nur du. Die Moderation sieht Meldungen, vorgeschlagene Korrekturen und angebotene Tracks.',
      ],
      [
        'Dein Standort',
        'Wenn du es erlaubst, nutzt die App deinen Standort auf dem Handy, für die Karte und für Entfernungen. Unseren Server erreicht er nur, wenn du ihn als Parkplatz eines Steigs vorschlägst. Fingerabdruck und Gesicht erreichen die App nie.',
        'Aufzeichnungen deiner Uhr werden auf deinem Handy gelesen und bleiben dort. Ein angebotener Track enthält nur den Teil, den du freigegeben hast, ohne Zeiten.',
      ],
      [
        'Andere Unternehmen',
        'Google erfährt, dass du dich bei Cengia anmeldest. Die Karten kommen von Mapbox. Mapbox sieht deine Netzwerkadresse und die Gebiete, die du lädst, und zählt die Handys, die seine Karten nutzen. Die Telemetrie von Mapbox schaltet die App ab.',
      ],
      [
        'Wie lange',
        'Bis du dein Konto löschst. Es wird dann sofort entfernt, und die letzten Spuren, auch in Sicherungen, sind binnen 30 Tagen gelöscht. Es bleiben nur Zufallscodes ohne Bezug zu Namen oder Inhalten; einige sagen deinen anderen Handys, dass sie ihre Daten löschen sollen.',
      ],
      [
        'Deine Rechte',
        'In den Einstellungen der App kannst du deine Daten exportieren, deinen Namen ändern und dein Konto löschen. Mit allen anderen Anliegen zu deinen Daten wendest du dich an den Betreiber, der für sie verantwortlich ist. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
      ],
    ],
  },

  terms: {
    title: 'Nutzungsbedingungen',
    description: 'Mit der Anmeldung bei Cengia nimmst du diese Bedingungen an.',
    sections: [
      [
        'Du kletterst auf eigene Gefahr',
        'Am Klettersteig drohen Verletzung und Tod. Schwierigkeiten, Zahlen, Tracks, Sperrungen und Zeiten stammen aus offenen Quellen und von Mitgliedern, manches hat ein Sprachmodell zugeordnet. Jede Angabe kann falsch oder veraltet sein.',
        'Dass keine Sperrung oder Meldung vorliegt, heißt nicht, dass ein Steig offen oder sicher ist. Frag vor Ort, achte aufs Wetter, nimm die richtige Ausrüstung mit und trau dem, was du siehst. Wähle im Notfall die 112.',
      ],
      [
        'Was du veröffentlichst',
        'Es bleibt deins. Du erlaubst dem Betreiber, es zu speichern, zu verkleinern und in Cengia zu zeigen, bis du es löschst. Angenommene Korrekturen und Tracks werden Teil des Katalogs und bleiben dort.',
        'Veröffentliche nur, was stimmt und was du teilen darfst. Belästigung, Hass, sexuelle oder gewaltsame Inhalte, Spam, private Angaben anderer und alles Rechtswidrige werden nicht geduldet.',
      ],
      [
        'Moderation',
        'Du kannst jeden Beitrag, jedes Profil und jede geteilte Liste melden und jedes Mitglied blockieren. Was drei Mitglieder melden, außer einer Gefahrenwarnung, bleibt verborgen, bis die Moderation es geprüft hat. Der Betreiber kann Inhalte verbergen und Konten sperren, die gegen diese Bedingungen verstoßen. Hältst du eine Entscheidung für falsch, schreib dem Betreiber.',
      ],
      [
        'Der Dienst',
        'Cengia ist kostenlos und wird so bereitgestellt, wie es ist. Der Dienst kann sich ändern, pausieren oder enden. Der Betreiber haftet nur, soweit das Gesetz es verlangt. Du kannst jederzeit gehen, indem du dein Konto löschst.',
      ],
    ],
  },

  deletion: {
    title: 'Dein Konto löschen',
    description:
      'Du kannst dein Cengia-Konto jederzeit löschen. Das lässt sich nicht rückgängig machen.',
    sections: [
      [
        'In der App',
        'Öffne Profil, dann Einstellungen, dann Konto löschen, und tippe das angezeigte Wort ein. Willst du dein Tourenbuch behalten, wähle vorher Meine Daten exportieren.',
      ],
      [
        'Ohne die App',
        'Schreib dem Betreiber und nenne deinen Anzeigenamen. Wir haben keine E-Mail-Adresse von dir, deshalb wirst du um einen Nachweis gebeten, dass das Konto dir gehört.',
      ],
      [
        'Was gelöscht wird',
        'Anmeldungen, Tourenbuch, Listen, Abzeichen, Ränge, Likes, Fotos, Bewertungen und Tipps verschwinden sofort. Die letzten Spuren, auch in Sicherungen, sind binnen 30 Tagen gelöscht.',
      ],
      [
        'Was bleibt',
        'Eine Gruppe, die dir gehört, geht samt gemeinsamer Liste an das Mitglied, das am längsten dabei ist. Notizen der ganzen Gruppe bleiben; die unter deinem Namen werden gelöscht. Touren, die du leitest, werden für alle gelöscht. Angenommene Korrekturen und Tracks bleiben ohne deinen Namen im Katalog.',
      ],
    ],
  },

  contact: {
    title: 'Kontakt',
    description:
      'Schreib dem Betreiber zu deinem Konto, deinen Daten oder einem Fehler in der App.',
    sections: [
      ['Wähle im Notfall die 112', 'Nachrichten an Cengia erreichen die Bergrettung nicht.'],
      [
        'Eine falsche Angabe oder ein anstößiger Beitrag',
        'Am schnellsten geht es in der App: Schlag auf der Seite des Steigs eine Korrektur vor oder melde den Beitrag. Beides geht an die Moderation.',
      ],
    ],
  },
};
