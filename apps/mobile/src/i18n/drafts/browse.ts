export const browseMessages = {};
