@page {
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
    color: #5b6b8a;
  }
}
body { font-size: 9.5pt; line-height: 1.3; color: #0f182a; }
h1 { font-size: 15pt; color: #1b2a4a; }
h2 { margin: 10pt 0 3pt; font-size: 10.5pt; color: #1b2a4a; break-after: avoid; }
dt, th { font-size: 7.5pt; font-weight: 500; letter-spacing: 0.4pt; text-transform: uppercase; color: #5b6b8a; }
dd { font-weight: 500; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
td { border-top: 0.5pt solid #d0d8e5; }
tr, .unbroken { break-inside: avoid; }
header { display: flex; align-items: center; gap: 12pt; padding-bottom: 10pt; border-bottom: 2pt solid #1b2a4a; }
header img { max-width: 130pt; max-height: 42pt; }
footer { margin-top: 8pt; font-size: 8pt; color: #5b6b8a; }
.facility-name { font-size: 17pt; font-weight: 700; line-height: 1.25; color: #1b2a4a; }
.title { display: flex; align-items: center; justify-content: space-between; margin: 12pt 0 8pt; }
.badge { padding: 2pt 8pt; border: 0.75pt solid; border-radius: 4pt; font-weight: 700; }
.panel { padding: 9pt 12pt; border-radius: 6pt; background: #f5f7fb; }
.details { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt 12pt; }
.patient-name { margin-bottom: 6pt; font-size: 13pt; font-weight: 700; }
.secondary { font-size: 8.5pt; font-weight: 400; color: #5b6b8a; }
.alert { font-weight: 700; color: #991b1b; }
.typed-text { white-space: pre-wrap; }
.nowrap { white-space: nowrap; }
.number { padding: 3pt 0 3pt 12pt; text-align: right; white-space: nowrap; }
.signature { width: 190pt; margin: 34pt 0 0 auto; padding-top: 4pt; border-top: 0.75pt solid; text-align: center; }
