import { z } from "zod";

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
// The length excludes the `Z` suffix, which zod's local format also accepts.
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
export const instantSchema = z.iso.datetime({ precision: 3 });
