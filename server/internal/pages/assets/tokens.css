/* The values of the app's src/constants/theme.ts. A test beside that file compares the colours. */

@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url(fraunces-700.woff2);
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url(plus-jakarta-sans-400.woff2);
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url(plus-jakarta-sans-600.woff2);
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url(plus-jakarta-sans-700.woff2);
}

:root {
  color-scheme: light dark;

  --font-serif: Fraunces, serif;
  --font-sans: 'Plus Jakarta Sans', sans-serif;
  --radius-field: 8px;
  --radius-card: 12px;
  --radius-sheet: 20px;
  --radius-full: 999px;

  --primary: #3d5a40;
  --on-primary: #ffffff;
  --primary-tint: #f1f5f1;
  --discount: #fb923c;
  --on-discount: #0f172a;
  --accent: #c2410c;
  --page: #f8fafc;
  --surface: #ffffff;
  --muted-surface: #f1f5f9;
  --text: #0f172a;
  --secondary-text: #475569;
  --card-border: #e2e8f0;
  --control-border: #7e8b9c;
  --panel: #283b2b;
  --on-panel: #ffffff;
  --success: #166534;
  --success-fill: #f0fdf4;
  --warning: #92400e;
  --warning-fill: #fef3c7;
  --danger: #991b1b;
  --danger-fill: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #93ac96;
    --on-primary: #0e1512;
    --primary-tint: #1a2a1d;
    --accent: #fb923c;
    --page: #0e1512;
    --surface: #161e1a;
    --muted-surface: #1f2924;
    --text: #eaf0ec;
    --secondary-text: #b6c4bb;
    --card-border: #2b372f;
    --control-border: #7f9285;
    --success: #6ee7a0;
    --success-fill: #122318;
    --warning: #fcd34d;
    --warning-fill: #2a2110;
    --danger: #fca5a5;
    --danger-fill: #2a1516;
  }
}
