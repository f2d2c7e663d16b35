export const EMBRYO_SCHEMA: string[] = [];
