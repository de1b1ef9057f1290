import { defineText } from './define';

export const badges = defineText({
  en: {
    title: 'Badges',
    name: {
      first_via_ferrata: 'First Via Ferrata',
      explorer: 'Explorer',
      expert: 'Expert',
      heart_of_steel: 'Heart of Steel',
      photographer: 'Photographer',
    },
    earned: '{{name}}: earned',
    progress: '{{name}}: {{done, number}} of {{goal, number}}',
  },
  it: {
    title: 'Distintivi',
    name: {
      first_via_ferrata: 'Prima ferrata',
      explorer: 'Esploratore',
      expert: 'Esperto',
      heart_of_steel: 'Cuore d’acciaio',
      photographer: 'Fotografo',
    },
    earned: '{{name}}: ottenuto',
    progress: '{{name}}: {{done, number}} su {{goal, number}}',
  },
  de: {
    title: 'Abzeichen',
    name: {
      first_via_ferrata: 'Erster Steig',
      explorer: 'Entdecker',
      expert: 'Experte',
      heart_of_steel: 'Herz aus Stahl',
      photographer: 'Fotograf',
    },
    earned: '{{name}}: erreicht',
    progress: '{{name}}: {{done, number}} von {{goal, number}}',
  },
});
