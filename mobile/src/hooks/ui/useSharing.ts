import { useServices } from '@/src/hooks/runtime/useServices';
import { sayNotShared } from '@/src/store/toasts';

/** Offers one of `linkPaths` as an https link, since chat apps do not link an app's own scheme. */
export function useShareLink(): (title: string, path: string) => Promise<void> {
  const { apiUrl, share } = useServices();

  return (title, path) => share.link({ title, url: apiUrl + path }).catch(sayNotShared);
}
