// What people call a place in English, Italian and German. Model-labelled, and never shown.

export const COUNTRY_NAMES: Record<string, string[]> = {
  IT: ['Italy', 'Italia', 'Italien'],
  AT: ['Austria', 'Österreich'],
  CH: ['Switzerland', 'Svizzera', 'Schweiz'],
  DE: ['Germany', 'Germania', 'Deutschland'],
  FR: ['France', 'Francia', 'Frankreich'],
  SI: ['Slovenia', 'Slowenien', 'Slovenija'],
};

/** The catalogue calls these ranges by their German name in the north, and their Italian one in Italy. */
export const BORDER_RANGES: { de: string; it: string }[] = [
  { de: 'Berninagruppe', it: 'Bernina' },
  { de: 'Karnische Alpen', it: 'Alpi Carniche' },
  { de: 'Ötztaler Alpen', it: 'Alpi Venoste' },
  { de: 'Walliser Alpen', it: 'Alpi Pennine' },
  { de: 'Zillertaler Alpen', it: 'Alpi della Zillertal' },
];

const REGIONS: Record<string, string[]> = {
  Abruzzo: ['Abruzzen'],
  Basilicata: ['Basilikata'],
  Campania: ['Kampanien'],
  'Friuli-Venezia Giulia': ['Friaul-Julisch Venetien'],
  Liguria: ['Ligurien'],
  Lombardia: ['Lombardy', 'Lombardei'],
  Marche: ['Marken'],
  Piemonte: ['Piedmont', 'Piemont'],
  Sardegna: ['Sardinia', 'Sardinien'],
  Toscana: ['Tuscany', 'Toskana'],
  "Valle d'Aosta": ['Aosta Valley', 'Aostatal'],
  Veneto: ['Venetien'],

  Kärnten: ['Carinthia', 'Carinzia'],
  Niederösterreich: ['Lower Austria', 'Bassa Austria'],
  Oberösterreich: ['Upper Austria', 'Alta Austria'],
  Salzburg: ['Salisburghese', 'Salisburgo'],
  Steiermark: ['Styria', 'Stiria'],
  Tirol: ['Tyrol', 'Tirolo'],

  Bern: ['Berne', 'Berna'],
  Fribourg: ['Friburgo', 'Freiburg'],
  Glarus: ['Glarona'],
  Graubünden: ['Grisons', 'Grigioni'],
  Neuchâtel: ['Neuenburg'],
  Nidwalden: ['Nidvaldo'],
  Obwalden: ['Obvaldo'],
  Schwyz: ['Svitto'],
  'St. Gallen': ['San Gallo', 'Sankt Gallen'],
  Ticino: ['Tessin'],
  Valais: ['Vallese', 'Wallis'],
  Vaud: ['Waadt'],

  Bayern: ['Bavaria', 'Baviera'],
  Hessen: ['Hesse', 'Assia'],
  'Rheinland-Pfalz': ['Rhineland-Palatinate', 'Renania-Palatinato'],
  Sachsen: ['Saxony', 'Sassonia'],
  Thüringen: ['Thuringia', 'Turingia'],
};

/** South Tyrol is only half of its region, so it goes by the catalogue's municipalities. */
const SOUTH_TYROL = [
  'Badia',
  'Campo Tures',
  'Castelbello-Ciardes',
  'Corvara in Badia',
  'Dobbiaco',
  'Funes',
  'La Valle',
  'Laces',
  'Magrè sulla strada del vino',
  'Marebbe',
  'Naturno',
  'Nova Levante',
  'Parcines',
  'Prato allo Stelvio',
  'San Candido',
  'San Martino in Badia',
  'Santa Cristina Valgardena',
  'Scena',
  'Selva dei Molini',
  'Selva di Val Gardena',
  'Senales',
  'Sesto',
  'Stelvio',
  'Termeno sulla strada del vino',
  'Tires',
  'Val di Vizze',
];

/** The massifs of the Dolomites, without the ranges elsewhere that only borrow the name. */
const DOLOMITES = [
  'Antelao',
  'Cadini di Misurina',
  'Catinaccio',
  'Civetta-Moiazza',
  'Cristallo',
  'Croda da Lago',
  'Dolomiti di Braies',
  'Dolomiti di Brenta',
  'Dolomiti di Sesto',
  'Dolomiti Friulane',
  'Fanes-Lagazuoi',
  'Latemar',
  'Marmarole',
  'Marmolada',
  'Nuvolau',
  'Odle-Puez',
  'Pale di San Martino',
  'Pomagagnon',
  'Sassolungo',
  'Schiara',
  'Sciliar',
  'Sella',
  'Sorapiss',
  'Tofane',
];

const MASSIFS: Record<string, string[]> = {
  Catinaccio: ['Rosengarten'],
  'Dolomiti di Braies': ['Pragser'],
  'Dolomiti di Sesto': ['Sextner', 'Sexten'],
  'Gruppo di Tessa': ['Texelgruppe'],
  'Monte Bianco': ['Mont Blanc'],
  'Odle-Puez': ['Geisler'],
  'Ortles-Cevedale': ['Ortler'],
  Sassolungo: ['Langkofel'],
  Sciliar: ['Schlern'],
  ...Object.fromEntries(BORDER_RANGES.map(({ de, it }) => [de, [it]])),
  ...Object.fromEntries(BORDER_RANGES.map(({ de, it }) => [it, [de]])),
};

function otherNamesOf(place: string): string[] {
  return [
    ...(REGIONS[place] ?? MASSIFS[place] ?? []),
    ...(SOUTH_TYROL.includes(place) ? ['South Tyrol', 'Sudtirolo', 'Südtirol'] : []),
    ...(DOLOMITES.includes(place) ? ['Dolomites', 'Dolomiti', 'Dolomiten'] : []),
  ];
}

const PLACES = [...Object.keys({ ...REGIONS, ...MASSIFS }), ...SOUTH_TYROL, ...DOLOMITES];

/** For a region, municipality or massif of the catalogue: the other names that find its routes. */
export const PLACE_NAMES: ReadonlyMap<string, string[]> = new Map(
  PLACES.map((place) => [place, otherNamesOf(place)]),
);
