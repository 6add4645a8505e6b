import { z } from "zod";

import { localDateSchema } from "../dates/schemas";
import type { Database } from "../storage/database";
import { getHashPartition } from "../storage/hash-partition";
import { isEmptyStat, type DailyStat, type DailyStats } from "./daily-stats";

const STATISTICS_PATH = "statistics";

// Five years of history make partitions of about 10 KB.
const PARTITION_COUNT = 8;

const recordSchema = z.compile(
  z.object({ id: localDateSchema, completed: z.int(), created: z.int() }),
);

export async function readDailyStats(database: Database): Promise<DailyStats> {
  const records = await database.readRecords(STATISTICS_PATH, recordSchema);
  return Object.fromEntries(
    records.map(({ id, completed, created }) => [id, { date: id, completed, created }]),
  );
}

export function writeDailyStat(database: Database, stat: DailyStat): void {
  const { date, completed, created } = stat;
  const partition = getHashPartition(STATISTICS_PATH, date, PARTITION_COUNT);
  if (isEmptyStat(stat)) database.deleteRecord(partition, date);
  else database.putRecord(partition, { id: date, completed, created });
}

export function deleteDailyStats(database: Database): void {
  database.deletePartitions(STATISTICS_PATH);
}
