export const PAGE_MARGIN_POINTS = 60;

/** How a shared note is set on paper. It names only faces that phones have built in. */
export const PAGE_STYLE = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
body {
  margin: 0; color: #1a1a1a; font: 11pt/1.55 'Noto Serif', 'Iowan Old Style', Georgia, serif;
  overflow-wrap: break-word; -webkit-text-size-adjust: none;
}
h1 { margin: 0 0 4pt; font-size: 24pt; line-height: 1.2; }
header { padding-bottom: 10pt; border-bottom: 1.5pt solid #b93838; }
h2, .aside, time, footer { font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h2 { margin: 22pt 0 5pt; color: #b93838; font-size: 10pt; letter-spacing: 0.06em; text-transform: uppercase; }
h2, h2 + .aside, dt { break-after: avoid; }
p, li, dt, dd { white-space: pre-wrap; orphans: 2; widows: 2; }
p, dl, ul { margin: 0 0 7pt; }
ul { padding-left: 16pt; }
li { margin-bottom: 3pt; }
dl, img { break-inside: avoid; }
dt { font-weight: bold; }
dd { margin: 2pt 0 0; padding-left: 10pt; border-left: 1.5pt solid #cecece; color: #363636; }
.aside, time, footer { color: #595959; font-size: 8.5pt; }
header .aside { margin: 0; font-size: 10pt; }
.timed { padding-left: 42pt; }
time { float: left; margin: 3pt 0 0 -42pt; }
img { display: block; max-width: 100%; max-height: 290pt; margin: 0 0 10pt; }
footer { margin-top: 24pt; padding-top: 6pt; border-top: 0.5pt solid #cecece; }
`;
