import type { Reading } from './findings';

const NAME_PATTERN = /^\p{Lu}[\p{L}.,'’&-]*( [\p{L}.,'’&-]+(?![\p{L}\d/]))*(?![\p{L}\d])/u;
/** Words that make the text a heading or the rest of a label, as in "Branch code". */
const HEADING_WORD_PATTERN =
  /\b(address|benefits|code|details|information|number|registered|sex|since|status|type)\b/i;
const NAME_PARTICLE_PATTERN = /^(and|of|the|d[aeiu]|del|la|v[ao]n|de[nr]|bin|al|plc)$/;

function isProse(value: string): boolean {
  return value
    .split(' ')
    .some((word) => /^\p{Ll}/u.test(word) && !NAME_PARTICLE_PATTERN.test(word));
}

/** Reads the name of a person, organisation or place at the start of `text`. */
export function readProperName(text: string): { reading: Reading; length: number } | null {
  const match = NAME_PATTERN.exec(text)?.[0];
  if (match === undefined) return null;
  const isLabel = /^ ?:/.test(text.slice(match.length));
  if (isLabel || HEADING_WORD_PATTERN.test(match)) return null;
  const value = match.replace(/[ ,-]+$/, '');
  const status = isProse(value) ? 'unverified' : 'accepted';
  return { reading: { status, value }, length: match.length };
}
