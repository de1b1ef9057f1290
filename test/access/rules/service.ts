import { anyone, type Rules } from '../rule';

export const rules: Rules = {
  'GET /health': anyone(),
  'GET /openapi.json': anyone(),
};
