import { TRIDENTINA } from '../../support/factories';
import { anyone, type Rules } from '../rule';

export const rules: Rules = {
  'GET /routes': anyone(() => ({ query: { since: '2999-01-01T00:00:00Z' } })),
  'GET /routes/:id': anyone(() => ({ params: TRIDENTINA })),
};
