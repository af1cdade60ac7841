/** The app's design tokens and the parts that every public page shares. */
export const PAGE_STYLES = `
:root { color-scheme: light dark; --page: #fff; --card: #fafafa; --muted: #f4f4f5; --hairline: #e4e4e7;
  --edge: #d1d1d6; --main: #1a1a1e; --secondary: #51525c; --hint: #6b6b76; --accent: #0b7468;
  --accent-tint: #ddf5f0; --amber: #a8480a; --amber-tint: #fef0c7; --red: #c4281c; --red-tint: #fee4e2 }
@media (prefers-color-scheme: dark) {
  :root { --page: #131316; --card: #1a1a1e; --muted: #26272b; --hairline: #26272b; --edge: #3f3f46;
    --main: #fafafa; --secondary: #c4c4cc; --hint: #a0a0ab; --accent: #5fdcc6; --accent-tint: #11332f;
    --amber: #fdc55e; --amber-tint: #3d2a0c; --red: #fda29b; --red-tint: #451a17 }
}
* { box-sizing: border-box; margin: 0 }
body { max-width: 480px; margin: auto; padding: 16px; background: var(--page); color: var(--main);
  font: 16px/1.5 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere }
h1, h2 { font-weight: 600; letter-spacing: -.015em; line-height: 1.35 }
h1 { font-size: 1.5rem }
h2 { font-size: 1.25rem }
a { color: inherit; text-decoration: none }
a:active, button:active { opacity: .6 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px }
svg { flex: none }
main, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px }
.tight { gap: 8px }
.panel { overflow: hidden; border: 1px solid var(--hairline); border-radius: 12px; background: var(--card) }
.padded { padding: 16px }
.centered { text-align: center }
.small { font-size: .875rem; color: var(--secondary) }
.multiline { white-space: pre-line }
.banner { height: 96px; background:
  repeating-radial-gradient(circle at 88% 20px, #0000 0 26.5px, #ffffff29 27.5px, #0000 28.5px),
  linear-gradient(110deg, #08483f, #0f8b7c) }
.avatar { display: grid; place-items: center; width: 96px; height: 96px; margin: -52px auto -8px;
  border: 4px solid var(--card); border-radius: 24px; object-fit: cover; background: var(--accent-tint);
  color: var(--accent); font-size: 32px; font-weight: 600 }
.icon { width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8;
  stroke-linecap: round; stroke-linejoin: round }
.badge { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%;
  background: var(--accent-tint); color: var(--accent) }
.badge.amber { background: var(--amber-tint); color: var(--amber) }
.badge.large { width: 72px; height: 72px; margin: 8px auto }
.badge.large .icon { width: 36px; height: 36px }
.row { display: flex; align-items: center; gap: 12px; padding: 10px 16px; border-top: 1px solid var(--hairline) }
.row .small { display: block }
.qr { width: 264px; max-width: 100%; margin: auto; overflow: hidden; border-radius: 12px }
.qr svg { display: block }
.stub { border-top: 2px dashed var(--edge) }
.message { padding: 20vh 16px }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px;
  padding: 4px 16px; border: 1px solid var(--edge); border-radius: 8px; background: var(--page);
  color: var(--main); font: inherit; font-weight: 600; cursor: pointer }
.button.primary { border-color: var(--main); background: var(--main); color: var(--page) }
.link { display: grid; place-items: center; min-height: 44px; color: var(--accent); font-size: .875rem;
  font-weight: 600 }
label { display: block; margin-bottom: 4px; font-weight: 500 }
input, textarea { display: block; width: 100%; min-height: 48px; padding: 11px 12px; resize: vertical;
  border: 1px solid var(--edge); border-radius: 8px; background: var(--page); color: inherit; font: inherit }
[aria-invalid=true] { border-color: var(--red) }
.error { margin-top: 4px; color: var(--red); font-size: .875rem }
.error:empty { display: none }
.notice { padding: 8px 12px; border-radius: 8px; background: var(--red-tint) }
footer { display: flex; align-items: center; justify-content: center; gap: 8px; padding: 24px 0 8px }
`;
