import { NET_WORTH_COLORS } from '../../../theme/colors';

/** Extends `REPORT_STYLES`. Fills are SVG or borders, because printing can drop CSS backgrounds. */
export const FULL_REPORT_STYLES = `
:root { --brand: ${NET_WORTH_COLORS.gradientStart}; }
.part + .part { break-before: page; }
.part-heading { display: flex; align-items: baseline; justify-content: space-between; gap: 1em; padding-bottom: 0.4em; border-bottom: 2px solid var(--brand); break-after: avoid; }
.part-heading h2 { font-size: 1.7em; letter-spacing: -0.02em; color: var(--brand); }
.secrets-warning { margin-bottom: 1em; padding: 0.6em 1em; border: 1.5px solid #b52f26; border-radius: 0.8em; color: #b52f26; font-weight: 600; }
.hero { display: block; width: 100%; margin-top: 1em; }
.figures { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 0.8em; margin-top: 0.9em; }
.figure { padding: 0.7em 0.9em; border: 1px solid var(--border); border-radius: 0.9em; }
.figure b { display: block; font-size: 1.35em; font-variant-numeric: tabular-nums; }
.figure .muted { font-size: 0.88em; }
.columns { display: flex; align-items: flex-start; gap: 2.2em; }
.columns > * { flex: 1; min-width: 0; }
.panel { margin-top: 1.3em; }
.panel h3 { margin-bottom: 0.4em; font-size: 1.15em; break-after: avoid; }
.ring { display: block; width: 9.5em; margin: 0.3em auto 0.7em; }
.swatch { width: 0.75em; height: 0.75em; margin-right: 0.5em; }
.bar { display: block; width: 100%; height: 6px; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
td { padding: 0.35em 0; border-top: 1px solid var(--border); }
td.number { padding-left: 0.8em; text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
td:first-child { width: 42%; }
td.bar-cell { width: 24%; padding-left: 0.6em; }
.footnote { margin-top: 1.2em; font-size: 0.88em; }
`;
