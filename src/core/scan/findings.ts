/** The outcome of interpreting recognised text as one field's value. */
export type Reading =
  /** `value` is in stored form, and passed every check that its type has. */
  | { status: 'accepted'; value: string }
  /** `value` is in stored form, but a check failed or could not rule out a misread. */
  | { status: 'unverified'; value: string }
  /** `text` is not a valid value of the field's type. */
  | { status: 'invalid'; text: string }
  | { status: 'ambiguous'; candidates: string[] };

export interface Finding {
  /** A key from `listScanFields`. */
  key: string;
  reading: Reading;
  /** The currency printed beside an amount. */
  currency?: string;
  /** The lines that hold the value and its label. */
  lineIndexes: number[];
}

const MAX_CANDIDATE_COUNT = 4;

/** Accepts a value only if it is the sole distinct one. `text` is reported when there is none. */
export function createReading(values: readonly (string | null)[], text: string): Reading {
  const candidates = [...new Set(values)].filter((value) => value !== null);
  const [value] = candidates;
  if (value === undefined) return { status: 'invalid', text };
  if (candidates.length === 1) return { status: 'accepted', value };
  return { status: 'ambiguous', candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}

export function getAcceptedValue(reading: Reading): string | null {
  return reading.status === 'accepted' ? reading.value : null;
}

export function markUnverified(reading: Reading): Reading {
  return reading.status === 'accepted' ? { ...reading, status: 'unverified' } : reading;
}

/** Combines findings of one key. Accepted values that differ become candidates. */
function combineFindings(first: Finding, findings: Finding[]): Finding {
  const acceptedFindings = findings.filter(({ reading }) => reading.status === 'accepted');
  const [firstAccepted] = acceptedFindings;
  if (!firstAccepted) return first;
  const values = findings.map(({ reading }) => getAcceptedValue(reading));
  return {
    ...firstAccepted,
    reading: createReading(values, ''),
    lineIndexes: acceptedFindings.flatMap(({ lineIndexes }) => lineIndexes),
  };
}

/** Returns the finding for `key` from the first source that has any. */
export function selectFinding(key: string, sources: Finding[][]): Finding | undefined {
  for (const source of sources) {
    const findings = source.filter((finding) => finding.key === key);
    if (findings[0]) return combineFindings(findings[0], findings);
  }
  return undefined;
}
