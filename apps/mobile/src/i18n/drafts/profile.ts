export const profileMessages = {};
