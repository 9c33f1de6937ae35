/** Fits a name into a sentence: "bank accounts", but "ID cards". */
export function lowercaseName(name: string): string {
  return name.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}
