import type { TrackFault } from '@cengia/core/tracks';

import { defineText } from './define';

export const tracks = defineText({
  en: {
    title: 'Track',
    export: 'Export GPX',
    map: 'Map of the track',
    noMap: 'Shown without the map. North is up.',
    profile: 'Height profile',
    profileSpoken: 'Height profile: between {{lowest}} and {{highest}}, over {{length}}',
    partial: 'This track covers only part of the route',
    pieces: 'In {{pieces}} pieces. The way between them is not recorded.',
    osmCredit: 'Track © OpenStreetMap contributors',
    offline: 'This track is not on your phone. It needs a connection.',
    damaged: 'The download is not a valid GPX file. If this Wi-Fi has a login page, log in first.',
    refusal: {
      gpx_empty: 'The file is empty',
      gpx_web_page: 'This is a web page, not a GPX file. Download the track itself.',
      gpx_other_format: 'This is not a GPX file. Export the track as GPX and try again.',
      gpx_damaged: 'The GPX file is damaged or incomplete',
      gpx_bad_point: 'A point in the file has a position or a height that cannot be read',
      gpx_no_line: 'The file holds no track or route',
      track_in_pieces: 'The track is in too many separate pieces',
      track_strays: 'Part of the track lies far from this route. Cut off the journey there.',
      track_too_far: 'The track lies too far from this route',
    } satisfies Record<TrackFault['code'], string>,
  },
  it: {
    title: 'Traccia',
    export: 'Esporta GPX',
    map: 'Mappa della traccia',
    noMap: 'Senza mappa. Il nord è in alto.',
    profile: 'Altimetria',
    profileSpoken: 'Profilo altimetrico: tra {{lowest}} e {{highest}}, su {{length}}',
    partial: 'Questa traccia copre solo una parte della ferrata',
    pieces: 'In {{pieces}} tratti. Il percorso tra l’uno e l’altro non è registrato.',
    osmCredit: 'Traccia © contributori di OpenStreetMap',
    offline: 'Questa traccia non è sul telefono. Serve una connessione.',
    damaged:
      'Il file scaricato non è un GPX valido. Se questo Wi-Fi ha una pagina di accesso, accedi prima.',
    refusal: {
      gpx_empty: 'Il file è vuoto',
      gpx_web_page: 'Questa è una pagina web, non un file GPX. Scarica la traccia vera e propria.',
      gpx_other_format: 'Questo non è un file GPX. Esporta la traccia in GPX e riprova.',
      gpx_damaged: 'Il file GPX è danneggiato o incompleto',
      gpx_bad_point: 'Un punto del file ha una posizione o una quota illeggibile',
      gpx_no_line: 'Il file non contiene tracce né rotte',
      track_in_pieces: 'La traccia è divisa in troppi tratti',
      track_strays:
        'Parte della traccia è lontana da questa ferrata. Taglia il viaggio per arrivarci.',
      track_too_far: 'La traccia è troppo lontana da questa ferrata',
    },
  },
  de: {
    title: 'Track',
    export: 'GPX exportieren',
    map: 'Karte des Tracks',
    noMap: 'Ohne Karte. Norden ist oben.',
    profile: 'Höhenprofil',
    profileSpoken: 'Höhenprofil: zwischen {{lowest}} und {{highest}}, auf {{length}}',
    partial: 'Dieser Track deckt nur einen Teil des Steigs ab',
    pieces: 'In {{pieces}} Teilstücken. Der Weg dazwischen ist nicht erfasst.',
    osmCredit: 'Track © OpenStreetMap-Mitwirkende',
    offline: 'Dieser Track ist nicht auf deinem Handy. Er braucht eine Verbindung.',
    damaged:
      'Der Download ist keine gültige GPX-Datei. Hat dieses WLAN eine Anmeldeseite, melde dich zuerst an.',
    refusal: {
      gpx_empty: 'Die Datei ist leer',
      gpx_web_page: 'Das ist eine Webseite, keine GPX-Datei. Lade den Track selbst herunter.',
      gpx_other_format:
        'Das ist keine GPX-Datei. Exportiere den Track als GPX und versuch es erneut.',
      gpx_damaged: 'Die GPX-Datei ist beschädigt oder unvollständig',
      gpx_bad_point: 'Ein Punkt der Datei hat eine unlesbare Position oder Höhe',
      gpx_no_line: 'Die Datei enthält weder Track noch Route',
      track_in_pieces: 'Der Track besteht aus zu vielen Teilstücken',
      track_strays: 'Ein Teil des Tracks liegt weit vom Steig entfernt. Schneide die Anreise ab.',
      track_too_far: 'Der Track liegt zu weit von diesem Steig entfernt',
    },
  },
});
