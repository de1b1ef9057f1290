/** The catalogue's credits, word for word. Licences ask for these, so they are not translated. */
export const CREDITS = {
  routes: [
    '© OpenStreetMap contributors (ODbL)',
    '© SAT, Società degli Alpinisti Tridentini (ODbL)',
    'Regione del Veneto, register of vie ferrate',
  ],
  places: [
    'ISTAT and Openpolis; GeoNames; Statistik Austria and Flooh Perlot (all CC BY 4.0)',
    '© GeoBasis-DE / BKG 2021',
    'Bundesamt für Landestopografie',
  ],
  terrain: [
    'Mapterhorn; Provincia autonoma di Trento; Provincia autonoma di Bolzano; INGV; BEV; Land Kärnten; Geoland.at; Sonny',
    'Copernicus DEM © DLR e.V. 2010–2014 and © Airbus Defence and Space GmbH 2014–2018, provided under COPERNICUS by the European Union and ESA',
  ],
};

export const CATALOGUE_LICENCE = {
  name: 'Open Database License 1.0',
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};
