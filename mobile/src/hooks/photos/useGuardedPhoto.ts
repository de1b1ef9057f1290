import { type MediaSize, photoApi } from '@cengia/core/photos';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { CallApi } from '@/src/lib/api/client';
import { REMOTE } from '@/src/lib/api/queries';

async function download(call: CallApi, mediaId: string, size: MediaSize): Promise<string> {
  const input = { params: { mediaId }, query: { size } };
  const file = (await call(photoApi.file, input, { responseType: 'blob' })) as Blob;

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
}

/** A photo that not everyone may see. It is fetched with the sign-in, and kept on no disk. */
export function useGuardedPhoto(
  mediaId: string | undefined,
  size: MediaSize,
): UseQueryResult<string> {
  const { call } = useRuntime();

  return useQuery({
    queryKey: [REMOTE, photoApi.file.path, mediaId, size],
    queryFn: mediaId ? () => download(call, mediaId, size) : skipToken,
    staleTime: 'static',
  });
}
