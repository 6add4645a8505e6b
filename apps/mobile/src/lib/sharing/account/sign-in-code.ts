export const CODE_LENGTH = 6;
/** The server refuses an earlier request for another code. */
export const RESEND_DELAY_MS = 30_000;

/** Returns the code after an edit. Input after a complete code, or a pasted code, replaces it. */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, "");
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  const replacesCode =
    addedDigits.length >= (previousCode.length === CODE_LENGTH ? 1 : CODE_LENGTH);
  return (replacesCode ? addedDigits : digits).slice(0, CODE_LENGTH);
}
