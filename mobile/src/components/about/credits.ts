/** The catalogue's credits, word for word. Licences ask for these, so they are not translated. */
export const CREDITS = {
  routes: [
    '© OpenStreetMap contributors (ODbL)',
    'Lifts by way of OpenSkiMap and OpenSnowMap',
    'Tile schema © OpenMapTiles (CC BY 4.0)',
    '© SAT, Società degli Alpinisti Tridentini (ODbL)',
    'Regione del Veneto, register of vie ferrate',
    'Ministère des Sports, Data ES, 2026 (Licence Ouverte 2.0)',
  ],
  places: [
    'ISTAT and Openpolis; GeoNames; Statistik Austria and Flooh Perlot (all CC BY 4.0)',
    '© GeoBasis-DE / BKG 2021',
    'Bundesamt für Landestopografie',
  ],
  terrain: [
    'TINITALY 1.1 (Tarquini et al. 2023, doi:10.13127/tinitaly/1.1), INGV (CC BY 4.0)',
    'Geoland.at, Digitales Geländemodell Österreich, by way of Manfred Egger (CC BY 4.0)',
    'Bundesamt für Eich- und Vermessungswesen, ALS DSM (CC BY 4.0)',
    'Provincia autonoma di Bolzano – Alto Adige (CC0)',
    'Mapterhorn; Provincia autonoma di Trento; Land Kärnten; Sonny',
    'Produced using Copernicus WorldDEM-30 © DLR e.V. 2010–2014 and © Airbus Defence and Space GmbH 2014–2018, provided under COPERNICUS by the European Union and ESA; all rights reserved. The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus WorldDEM-30',
  ],
};

export const CATALOGUE_LICENCE = {
  name: 'Open Database License 1.0',
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};
