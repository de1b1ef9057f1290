import { defineText } from './define';

export const daylight = defineText({
  en: {
    onDay: 'Daylight · {{day}} · local time',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    length: 'Daylight',
    day: 'Day',
  },
  it: {
    onDay: 'Luce · {{day}} · ora locale',
    sunrise: 'Alba',
    sunset: 'Tramonto',
    length: 'Ore di luce',
    day: 'Giorno',
  },
  de: {
    onDay: 'Tageslicht · {{day}} · Ortszeit',
    sunrise: 'Aufgang',
    sunset: 'Untergang',
    length: 'Tageslicht',
    day: 'Tag',
  },
});
