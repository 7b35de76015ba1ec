// Stand-ins and sample content for share.
export const shareDev = {};
