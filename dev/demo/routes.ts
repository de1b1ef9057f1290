import type { Server } from '@cengia/server/server';

export async function addDemoRoutes(_server: Server): Promise<void> {}
