import { colors, scriptFaces } from '../../styles/theme';

/** The look of study packs and handouts. Phones only print backgrounds under `print-color-adjust`. */
export const TEXT_CSS = `
* { margin: 0; padding: 0; box-sizing: border-box }
body {
  font: 10.5pt/1.6 'Dogear Latin', 'Dogear Arabic', 'Dogear Devanagari', sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  word-spacing: 0.06em;
  text-rendering: geometricPrecision;
  font-variant-ligatures: no-common-ligatures;
  padding: 0 2pt;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 22pt; line-height: 1.25 }
h1.long { font-size: 14pt }
h2 { font-size: 12pt; color: ${colors.primary}; margin: 22pt 0 8pt; page-break-after: avoid }
p { white-space: pre-wrap; margin-bottom: 9pt }
p.arabic, p.devanagari { font-size: 1.1em }
.arabic { line-height: ${scriptFaces.arabic.lineHeightRatio} }
.devanagari { line-height: ${scriptFaces.devanagari.lineHeightRatio} }
.quiet { color: ${colors.supporting} }

header { border-bottom: 1pt solid ${colors.divider}; padding-bottom: 10pt; margin-bottom: 16pt }
header .quiet { margin-top: 4pt }
.eyebrow { font-weight: bold; color: ${colors.primary}; margin-bottom: 4pt }
.notice { color: ${colors.warning}; background: ${colors.warningTint}; border-radius: 8pt; padding: 8pt 12pt; margin-bottom: 16pt }
.lead { font-size: 12pt; border-inline-start: 3pt solid ${colors.accent}; padding-inline-start: 14pt }

.item { display: flex; align-items: baseline; margin-bottom: 8pt; page-break-inside: avoid }
.item > div { flex: 1 }
.item p { margin-bottom: 2pt; text-align: left }
.item[dir='rtl'] p { text-align: right }
.marker {
  flex: none; width: 20pt; margin-inline-end: 10pt; border-radius: 10pt; text-align: center;
  font-size: 8.5pt; line-height: 20pt; font-weight: bold; color: ${colors.badge}; background: ${colors.tint};
}
.question { margin-bottom: 10pt; page-break-inside: avoid }
.options .item { margin: 0 }
.options .marker {
  width: 15pt; line-height: 13.5pt; font-size: 7.5pt; margin-inline-end: 8pt;
  color: ${colors.supporting}; background: none; border: 0.75pt solid ${colors.muted};
}
.blanks { display: flex; margin: 18pt 0 16pt; color: ${colors.supporting} }
.blanks div { flex: 2; border-bottom: 0.75pt solid ${colors.muted}; margin-right: 16pt }
.blanks div:first-child { flex: 4 }
.blanks div:last-child { flex: 1.5; margin: 0 }
.blanks span { float: right }

.cover { position: relative; color: ${colors.inverse}; background: ${colors.primary}; border-radius: 20pt 0 20pt 20pt; padding: 30pt 32pt 32pt }
.cover svg { position: absolute; top: 0; right: 0; width: 84pt; height: 84pt; overflow: visible }
.cover .brand { font-size: 16pt; font-weight: bold; margin-bottom: 72pt }
.cover .eyebrow { color: inherit; font-size: 12pt }
.cover h1 { font-size: 30pt; margin-bottom: 12pt }
.cover h1.long { font-size: 20pt }
.entry { display: flex; padding: 5pt 0; border-top: 0.75pt solid ${colors.divider}; page-break-inside: avoid }
.entry > :first-child { flex: 1; padding-right: 16pt }
`;
