export const tax = {};
