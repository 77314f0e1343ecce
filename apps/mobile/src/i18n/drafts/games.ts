export const gameMessages = {};
