import { z } from "zod";

import type { LocalDate } from "../dates/local-date";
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
  return toDailyStats(await database.readRecords(STATISTICS_PATH, recordSchema));
}

/** Reads one partition, and validates only the record of `date`. */
export async function readStatsOfDate(database: Database, date: LocalDate): Promise<DailyStats> {
  const record = await database.readRecord(getDatePartition(date), date, recordSchema);
  return toDailyStats(record ? [record] : []);
}

export function writeDailyStat(database: Database, stat: DailyStat): void {
  const { date, completed, created } = stat;
  const partition = getDatePartition(date);
  if (isEmptyStat(stat)) database.deleteRecord(partition, date);
  else database.putRecord(partition, { id: date, completed, created });
}

export function deleteDailyStats(database: Database): void {
  database.deletePartitions(STATISTICS_PATH);
}

function getDatePartition(date: LocalDate): string {
  return getHashPartition(STATISTICS_PATH, date, PARTITION_COUNT);
}

function toDailyStats(records: z.infer<typeof recordSchema>[]): DailyStats {
  return Object.fromEntries(
    records.map(({ id, completed, created }) => [id, { date: id, completed, created }]),
  );
}
