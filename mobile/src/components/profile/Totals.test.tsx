import '@/src/lib/i18n';

import { type ClimbedRoute, statsOf } from '@cengia/core/scores';
import { render, screen } from '@testing-library/react-native';

import { Totals } from './Totals';

const UNMEASURED: ClimbedRoute = {
  country: 'IT',
  region: 'Veneto',
  difficulty: 3,
  gainM: null,
  altMaxM: null,
  times: 2,
};

it('does not show figures that nobody recorded as 0 m', () => {
  render(<Totals stats={statsOf([UNMEASURED])} />);

  expect(screen.getAllByText('Not recorded')).toHaveLength(2);
});

it('says how many routes each figure leaves out', () => {
  const climbed = [
    UNMEASURED,
    { ...UNMEASURED, altMaxM: 2000 },
    { ...UNMEASURED, altMaxM: 2800, gainM: 600 },
  ];
  render(<Totals stats={statsOf(climbed)} />);

  expect(
    screen.getByText(/^Left out.+the top of 1 route, the gain of 2 routes$/),
  ).toBeOnTheScreen();
});
