export const embryo = {};
