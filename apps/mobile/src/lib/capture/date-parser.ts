import { casual, type Chrono, type Refiner } from "chrono-node/en";

const LAST_IMPLIED_AFTERNOON_HOUR = 6;
const EARLY_HOUR_PATTERN = /morning|\b0\d:/i;

/** In a task, "at 3" means 15:00. chrono reads it as 03:00. */
const afternoonRefiner: Refiner = {
  refine(context, results) {
    if (EARLY_HOUR_PATTERN.test(context.text)) return results;
    for (const { start } of results) {
      const hour = start.get("hour") ?? 0;
      const isAmbiguous = start.isCertain("hour") && !start.isCertain("meridiem");
      if (isAmbiguous && hour >= 1 && hour <= LAST_IMPLIED_AFTERNOON_HOUR) {
        start.assign("hour", hour + 12);
      }
    }
    return results;
  },
};

let parser: Chrono | undefined;

/** Metro evaluates a named import at its first use, so chrono's modules stay out of the launch. */
export function getDateParser(): Chrono {
  if (!parser) {
    parser = casual.clone();
    // It must run before the refiner that moves a past time to the next day.
    parser.refiners.unshift(afternoonRefiner);
  }
  return parser;
}
