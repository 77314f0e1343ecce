export const premiumMessages = {};
