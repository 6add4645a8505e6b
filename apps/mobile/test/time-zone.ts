/** Defined by setup/environment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Sets the IANA time zone until the end of the test. Each test starts in America/New_York. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
