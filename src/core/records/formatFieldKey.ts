/** A field's key as a label: "cardNumber" becomes "Card number". */
export function formatFieldKey(key: string): string {
  const words = key.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
