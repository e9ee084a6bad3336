/** The apostrophe or `="…"` with which a spreadsheet marks text, or quotes that follow padding. */
const TEXT_MARKER_PATTERN = /^'(.*)$|^=?"(.*)"$/;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Prepares a date or number for parsing. NFKC replaces no-break spaces and full-width digits. */
export function normalizeValueText(text: string): string {
  const unmarkedText = text.replace(TEXT_MARKER_PATTERN, '$1$2');
  return NON_ASCII_PATTERN.test(unmarkedText) ? unmarkedText.normalize('NFKC') : unmarkedText;
}
