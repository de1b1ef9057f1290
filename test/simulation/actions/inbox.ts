import type { Area } from './area';

export const inbox: Area = {
  actions: {
    readNotices: {
      async make({ draft }) {
        const ids = (await draft.all('notice')).filter(({ read }) => !read).map(({ id }) => id);

        return ids.length > 0 ? { ids } : undefined;
      },
    },
  },

  // The server makes notices, so phones need only agree with it.
  records: {},
};
