/** Returns the form in which two names count as the same: trimmed, case folded and NFC. */
export function normalizeName(name: string): string {
  // Upper-casing first folds the letters that lower-casing alone keeps apart, such as ß and ss.
  return name.trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase().normalize('NFC');
}
