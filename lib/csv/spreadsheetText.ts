/** Text that a spreadsheet would evaluate or convert, or that starts with the escape character itself. */
const UNSAFE_TEXT_PATTERN = /^['=+\-@\t\r\d]|\d$|^(true|false)$/i;

/** Papa Parse's `escapeFormulae` is not used, because it would apply this pattern to the dates too. */
export function escapeSpreadsheetText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeSpreadsheetText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
