export const MEDICATION_SCHEMA: string[] = [];
