import type { LineDraft } from '@cengia/core/recordings';

import { personalStore } from './personal';

/** The walk of the recording that was read last, on its way to the screen that trims it. */
export const useLineDraft = personalStore<{ routeId?: string; draft?: LineDraft | null }>({});
