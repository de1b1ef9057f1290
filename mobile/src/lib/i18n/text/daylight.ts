import { defineText } from './define';

export const daylight = defineText({
  en: {
    localTime: 'Local times.',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    length: 'Daylight',
    day: 'Day',
  },
  it: {
    localTime: 'Ora locale.',
    sunrise: 'Alba',
    sunset: 'Tramonto',
    length: 'Ore di luce',
    day: 'Giorno',
  },
  de: {
    localTime: 'Ortszeit.',
    sunrise: 'Aufgang',
    sunset: 'Untergang',
    length: 'Tageslicht',
    day: 'Tag',
  },
});
