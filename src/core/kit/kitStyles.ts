import { MONO_FONTS, SANS_FONTS } from '../text/htmlDocument';

// The margin is padding, because iOS ignores page margins. Nothing relies on a background colour,
// which printers omit by default. The content must fit the width of A4 and the height of Letter.
export const KIT_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { max-width: 216mm; margin: 0 auto; padding: 13mm 16mm 0; color: #111; background: #fff; font: 10.5pt/1.4 ${SANS_FONTS}; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 4mm; margin-bottom: 5mm; }
.logo { flex: none; width: 15mm; height: 15mm; }
.title { flex: 1; min-width: 0; }
bdi { display: inline-block; max-width: 72mm; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; vertical-align: bottom; }
h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.02em; }
h2 { margin: 5mm 0 1.5mm; font-size: 12.5pt; }
.stamp { flex: none; text-align: right; }
.stamp b { display: block; font-size: 12pt; font-family: ${MONO_FONTS}; }
.intro { font-size: 11.5pt; }
.code { display: flex; align-items: center; gap: 2mm; margin-top: 5mm; padding: 2mm 2mm 2mm 6mm; border: 1.5pt solid #111; border-radius: 4mm; }
.code > div { flex: 1; }
.code h2 { margin-top: 0; }
.groups { display: grid; grid-template-columns: repeat(4, 1fr); gap: 3mm 2mm; }
.groups small { display: block; font-size: 8pt; color: #444; }
.groups code { font: 600 19pt/1.1 ${MONO_FONTS}; letter-spacing: 0.04em; white-space: nowrap; }
.hint { margin-top: 2.5mm; font-size: 8.5pt; color: #444; }
.qr { flex: none; width: 46mm; height: 46mm; }
.line { display: flex; align-items: baseline; gap: 3mm; height: 9mm; padding-top: 3.4mm; border-bottom: 0.6pt solid #666; white-space: nowrap; }
.line span { font-size: 9pt; color: #444; }
.line b { overflow: hidden; text-overflow: ellipsis; }
ol { padding: 0; list-style: none; counter-reset: step; }
li { display: flex; align-items: center; gap: 3mm; margin-top: 1.5mm; counter-increment: step; }
li::before { content: counter(step); flex: none; width: 6.4mm; border: 1.2pt solid #111; border-radius: 50%; font-size: 9pt; font-weight: 700; line-height: 6.4mm; text-align: center; }
footer { margin-top: 5mm; font-size: 9pt; color: #333; }
footer p + p { margin-top: 1mm; }
kbd { padding: 0 1mm; border: 0.6pt solid #666; border-radius: 1mm; font: 8.5pt ${MONO_FONTS}; white-space: nowrap; }
`;
