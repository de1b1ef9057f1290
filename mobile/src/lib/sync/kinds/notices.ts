export const noticeKinds = {};
