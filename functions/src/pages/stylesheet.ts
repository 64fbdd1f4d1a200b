import {
  MUTED_BACKGROUND_COLOR,
  getReadableBrandColor,
  getTextColorOnBrand,
} from '@postnook/domain/notifications/brandColors';

function createColorTokens(brandColor: string): string {
  return `
:root {
  --brand: ${brandColor}; --on-brand: ${getTextColorOnBrand(brandColor)};
  --accent: ${getReadableBrandColor(brandColor)}; --primary: var(--brand); --on-primary: var(--on-brand);
  --page: #F6F7FA; --card: #FFFFFF; --muted: ${MUTED_BACKGROUND_COLOR}; --border: #E5E7EB; --input-border: #8592A6;
  --text: #0F172A; --secondary-text: #475569;
  --success: #065F46; --success-fill: #D1FAE5; --warning: #92400E; --warning-fill: #FEF3C7;
  --danger: #B91C1C; --danger-fill: #FEE2E2; --held: #3730A3; --held-fill: #E0E7FF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --accent: var(--text); --primary: var(--accent); --on-primary: var(--page);
    --page: #081020; --card: #122033; --muted: #1A2A3D; --border: #243447; --input-border: #64748B;
    --text: #F8FAFC; --secondary-text: #A8B5C8;
    --success: #6EE7B7; --success-fill: #11423F; --warning: #FDE68A; --warning-fill: #403B2C;
    --danger: #FF9A9E; --danger-fill: #432837; --held: #C7D2FE; --held-fill: #263262;
  }
  @supports (color: color-mix(in srgb, red, white)) {
    :root { --accent: color-mix(in srgb, var(--brand) 35%, white); }
  }
}`;
}

const RULES = `
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 480px; margin: 0 auto; padding: 16px 12px 24px; background: var(--page); color: var(--text);
  font: 1rem/1.5 system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere;
}
svg { flex: none; }
a { color: var(--accent); font-weight: 600; }
p, small, dt { color: var(--secondary-text); }
small { display: block; font-size: .875rem; }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -.01em; text-wrap: balance; }
h1 + p { margin-top: -8px; }
h2 { padding-top: 16px; border-top: 1px solid var(--border); font-size: 1.0625rem; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

header, main { border: 1px solid var(--border); }
header {
  display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; padding: 16px 20px;
  border-bottom: 0; border-radius: 18px 18px 0 0;
  background: var(--brand); color: var(--on-brand); font-size: 1.0625rem; font-weight: 700; line-height: 1.3;
}
header span { flex: 1 1 10rem; }
header img { max-width: 160px; height: 40px; padding: 4px; border-radius: 8px; background: #FFFFFF; object-fit: contain; }
main { padding: 24px 20px; border-radius: 0 0 18px 18px; background: var(--card); box-shadow: 0 4px 20px #0000000D; }
main, form, li { display: flex; flex-direction: column; gap: 16px; }
footer { padding-top: 8px; font-size: .875rem; text-align: center; }
footer a { display: inline-block; padding: 12px 0; }
footer p:only-child { padding-top: 12px; }

.page-icon, .thumbnail { display: grid; flex: none; place-items: center; }
.page-icon { width: 56px; height: 56px; border-radius: 16px; background: var(--muted); color: var(--accent); }
.page-icon svg { width: 28px; height: 28px; }
.page-icon.success { background: var(--success-fill); color: var(--success); }
.page-icon.warning { background: var(--warning-fill); color: var(--warning); }
.page-icon.danger, .note.danger { background: var(--danger-fill); color: var(--danger); }

.item { display: flex; align-items: center; gap: 12px; padding: 12px; border: 1px solid var(--border); border-radius: 16px; }
.thumbnail { width: 64px; height: 64px; overflow: hidden; border-radius: 12px; background: var(--muted); color: var(--secondary-text); }
.thumbnail img { width: 100%; height: 100%; }
.item:has(.damage-photos) { align-items: flex-start; }
.damage-photos { display: grid; grid-template-columns: repeat(3, minmax(0, 80px)); gap: 6px; margin-top: 6px; }
.damage-photos img { width: 100%; border-radius: 8px; }
.pill {
  display: inline-flex; align-items: center; gap: 4px; margin-top: 4px; padding: 2px 10px; border-radius: 12px;
  background: var(--held-fill); color: var(--held); font-size: .8125rem; font-weight: 600;
}
.pill svg { width: 14px; height: 14px; }
.note { display: flex; gap: 10px; padding: 12px 14px; border-radius: 12px; background: var(--muted); font-size: .9375rem; }
.note svg { width: 20px; }
.collection-point small { white-space: pre-line; }
.collection-point + ul li:first-child { padding-top: 0; border-top: 0; }
.opening-hours { display: flex; gap: 6px; margin-top: 2px; }
.opening-hours svg { width: 14px; height: 1.5em; }

ul { padding: 0; }
li { gap: 12px; padding: 16px 0; border-top: 1px solid var(--border); }
li:last-child { padding-bottom: 0; }
li .item { padding: 0; border: 0; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 8px 20px; padding: 14px 16px; border-radius: 16px; background: var(--muted); }
dd { font-weight: 600; white-space: pre-line; }

.pickup-code { display: grid; justify-items: center; padding: 16px; border-radius: 16px; background: var(--muted); text-align: center; }
.pickup-code img { width: 100%; max-width: 260px; margin-bottom: 8px; border-radius: 12px; }
.pickup-code strong { font-size: 2rem; letter-spacing: .04em; }

.field { display: flex; flex-direction: column; gap: 6px; }
label { font-weight: 600; }
input, textarea {
  width: 100%; min-height: 52px; padding: 12px 14px; border: 1px solid var(--input-border); border-radius: 16px;
  background: var(--card); color: inherit; font: inherit; appearance: none; resize: vertical;
}
[aria-invalid=true] { border: 2px solid var(--danger); }
[role=alert] { color: var(--danger); font-weight: 600; }

.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border: 1px solid var(--accent);
  border-radius: 16px; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: .75; }
.button.primary { background: var(--primary); color: var(--on-primary); }
.button.secondary { background: none; color: var(--accent); }
.button.danger { border-color: var(--danger); background: var(--danger); color: var(--card); }
.actions { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.actions .button:last-child:nth-child(odd) { grid-column: span 2; }
.actions .button { min-height: 44px; padding: 4px; border-radius: 12px; font-size: .875rem; }
`;

export function createStylesheet(brandColor: string): string {
  return createColorTokens(brandColor) + RULES;
}
