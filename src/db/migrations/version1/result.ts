export const RESULT_SCHEMA: string[] = [];
