import palette from '@/shared/ui/theme/palette.json';

const colors = palette.light;

export const REPORT_STYLES = `
@page { margin: 18mm 16mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 50rem; margin: 0 auto; padding: 2.5rem 1.25rem;
  font: 15px/1.45 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  color: ${colors.foreground}; background: ${colors.card}; overflow-wrap: break-word;
}
header { padding-bottom: 1.25rem; border-bottom: 3px solid ${colors.primary}; }
header p, footer, small, dt, th { color: ${colors['muted-foreground']}; }
header .overline, th {
  font-size: 0.72rem; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase;
}
header .overline { color: ${colors.primary}; }
h1 { font-size: 2.4rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 2.25rem 0 0.75rem; font-size: 1.2rem; break-after: avoid; }
h2 small { display: inline-block; margin-left: 0.5rem; font-weight: 400; }
small, em, dt, footer { display: block; font-size: 0.82rem; }
strong { font-weight: 600; }
em { color: ${colors.destructive}; font-style: normal; font-weight: 600; }
dl, .paints { display: grid; gap: 0.75rem; }
dl { grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr)); margin-top: 1.5rem; }
dl div, .paints li { border: 1px solid ${colors.border}; border-radius: 12px; break-inside: avoid; }
dl div, .paints p { padding: 0.65rem 0.85rem; }
dd { font-size: 1.5rem; font-weight: 700; letter-spacing: -0.01em; }
.paints { grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr)); margin-bottom: 1rem; }
.paints li { display: block; overflow: hidden; }
.paints svg { display: block; width: 100%; height: 4rem; border-bottom: 1px solid ${colors.border}; }
.table { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td {
  padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid ${colors.border};
  text-align: left; vertical-align: top;
}
th:first-child { width: 38%; }
td:first-child { overflow-wrap: anywhere; min-width: 7rem; }
.numeric { padding-right: 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
footer { margin-top: 2.5rem; }
@media (max-width: 30rem) { table { font-size: 0.82rem; } }
@media print { body { max-width: none; padding: 0; font-size: 10pt; } .table { overflow: visible; } }
`;
