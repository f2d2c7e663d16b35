export const JOURNAL_SCHEMA: string[] = [];
