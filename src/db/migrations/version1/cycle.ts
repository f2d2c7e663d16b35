export const CYCLE_SCHEMA: string[] = [];
