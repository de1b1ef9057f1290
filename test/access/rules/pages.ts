import { anyone, type Rules } from '../rule';

export const rules: Rules = {
  'GET /': anyone(),
  'GET /privacy': anyone(),
  'GET /terms': anyone(),
  'GET /delete-account': anyone(),
  'GET /contact': anyone(),
  'GET /fonts/Fraunces_400Regular.ttf': anyone(),
  'GET /fonts/Fraunces_600SemiBold.ttf': anyone(),
  'GET /fonts/IBMPlexMono_400Regular.ttf': anyone(),
  'GET /fonts/IBMPlexMono_600SemiBold.ttf': anyone(),
};
