/** Joins the parts that are present: `Ward A · Day 3`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps `text` on one line by replacing its spaces with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** `98765 43210` */
export function formatMobile(mobile: string): string {
  return preventLineBreaks(mobile.replace(/^(\d{5})(\d{5})$/, '$1 $2'));
}

/** Replaces the Devanagari digits of a Hindi keyboard with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String('०१२३४५६७८९'.indexOf(digit)));
}
