/* The colours are those of packages/ui/src/theme/tokens.ts. */
:root { color-scheme: light dark; --background: #f4f6f0; --surface: #ffffff; --border: #dce1d6; --outline: #7f8c83; --text: #14201a; --primary: #17694a; --primary-container: #dff0e6; --danger: #b3321c; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0b100d; --surface: #171e1a; --border: #29332d; --outline: #68766d; --text: #e9f0ea; --primary: #5fd39a; --primary-container: #16301f; --danger: #ff8f7a; }
}
body { max-width: 40rem; margin: 0 auto; padding: 16px; background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
header, footer { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px; }
header strong { color: var(--primary); }
a { display: inline-block; padding: 10px 0; color: var(--primary); }
nav a { padding: 11px 10px; border-radius: 22px; font-size: 0.9375rem; text-decoration: none; }
nav a[aria-current="true"] { background: var(--primary-container); }
h1 { margin: 24px 0 12px; font-size: 1.75rem; line-height: 1.3; }
h2 { margin: 0; font-size: 1.125rem; }
section, form { margin: 12px 0; padding: 18px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }
p { margin: 6px 0 0; }
label { font-weight: 600; }
input, button { box-sizing: border-box; width: 100%; min-height: 54px; margin-top: 10px; padding: 8px 16px; border: 1.5px solid var(--outline); border-radius: 16px; background: none; font: inherit; }
button { margin-top: 16px; border: 0; border-radius: 27px; background: #cf3a24; color: #ffffff; font-weight: 600; }
[role="alert"] { color: var(--danger); }
