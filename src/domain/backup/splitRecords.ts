import { BACKUP_BATCH_SIZE } from './types';

/** A string or a bracket. The closing quote is optional, so that a truncated file takes linear time. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{}]/g;

/** A record is inside the document, `tables` and its table's array. */
const RECORD_DEPTH = 3;

export interface SplitDocument {
  /** The document, with `[index]` in place of each record. */
  outline: unknown;
  records: unknown[];
}

/**
 * Parses `json` one record at a time, since `JSON.parse` of a whole export takes several frames.
 * Rejects with a `SyntaxError` unless `json` is valid.
 */
export async function splitRecords(
  json: string,
  yieldThread: () => Promise<void>,
): Promise<SplitDocument> {
  const records: unknown[] = [];
  let outlineJson = '';
  let depth = 0;
  let recordStart = 0;
  let recordEnd = 0;
  for (const { 0: token, index } of json.matchAll(TOKEN_PATTERN)) {
    if (token === '{' || token === '[') {
      recordStart = depth === RECORD_DEPTH ? index : recordStart;
      depth += 1;
    } else if (token === '}' || token === ']') {
      depth -= 1;
      if (depth === RECORD_DEPTH) {
        outlineJson += `${json.slice(recordEnd, recordStart)}[${records.length}]`;
        recordEnd = index + 1;
        records.push(JSON.parse(json.slice(recordStart, recordEnd)));
        if (records.length % BACKUP_BATCH_SIZE === 0) {
          await yieldThread();
        }
      }
    }
  }
  return { outline: JSON.parse(outlineJson + json.slice(recordEnd)), records };
}
