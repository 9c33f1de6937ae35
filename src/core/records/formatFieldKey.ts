/** A field's key in words: "cardNumber" becomes "Card number". */
export function formatFieldKey(key: string): string {
  const words = key.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
