import storedGroups from '../../../assets/licences.json';

/** Packages that share one licence text. `npm run licences` generates the list. */
export interface LicenceGroup {
  kind: 'font' | 'library';
  names: string[];
  /** An SPDX expression. */
  identifier: string;
  /** Null when the package includes no licence file. */
  text: string | null;
}

export type Licence = Omit<LicenceGroup, 'names'> & { name: string };

/** Fonts first, then by name. */
export function listLicences(): Licence[] {
  const getSortKey = ({ kind, name }: Licence): string => `${kind}/${name.replace('@', '')}`;
  const licences = (storedGroups as LicenceGroup[]).flatMap(({ names, ...licence }) =>
    names.map((name) => ({ ...licence, name })),
  );
  return licences.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Joins the lines that a licence file hard-wraps, keeps its paragraphs and drops its rules. */
export function unwrapLicenceText(text: string): string {
  return text
    .replace(/^\s*[-=*]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}
