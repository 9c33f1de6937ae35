const MIN_ABBREVIATION_LENGTH = 3;

/** English, German, French, Spanish, Italian and Dutch, as `normalizeText` folds them. */
const NAMES_BY_MONTH = [
  ['january', 'januar', 'janner', 'janvier', 'enero', 'gennaio', 'januari'],
  ['february', 'februar', 'fevrier', 'febrero', 'febbraio', 'februari'],
  ['march', 'marz', 'mrz', 'mars', 'marzo', 'maart', 'mrt'],
  ['april', 'avril', 'abril', 'aprile'],
  ['may', 'mai', 'mayo', 'maggio', 'mei'],
  ['june', 'juni', 'juin', 'junio', 'giugno'],
  ['july', 'juli', 'juillet', 'julio', 'luglio'],
  ['august', 'aout', 'agosto', 'augustus'],
  ['september', 'septembre', 'septiembre', 'settembre'],
  ['october', 'oktober', 'octobre', 'octubre', 'ottobre'],
  ['november', 'novembre', 'noviembre'],
  ['december', 'dezember', 'decembre', 'diciembre', 'dicembre'],
];

/** Returns the month (1 to 12) that `word` names or abbreviates, or null unless exactly one does. */
export function findMonthByName(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const months = NAMES_BY_MONTH.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}
