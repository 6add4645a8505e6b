/** A file that cannot be imported. Nothing has changed, and `message` is written for the user. */
export class ImportError extends Error {
  override name = "ImportError";
}
