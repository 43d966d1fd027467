:root {
  color-scheme: light dark;
  --background: #fbf8f2;
  --surface-variant: #f1ebe0;
  --on-surface: #211d18;
  --on-surface-variant: #62594d;
  --outline-variant: #e4dcce;
  --primary: #1f6444;
  --on-primary: #ffffff;
  --heading-font: Lora, 'Iowan Old Style', Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #161616;
    --surface-variant: #2e2d2b;
    --on-surface: #f3efe8;
    --on-surface-variant: #b3aca1;
    --outline-variant: #383633;
    --primary: #8fd6ab;
    --on-primary: #06301c;
  }
}

body {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 20px;
  background: var(--background);
  color: var(--on-surface);
  font:
    1.0625rem/1.6 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 600 1.25rem var(--heading-font);
}

main {
  flex: 1;
  padding: 48px 0;
}

h1 {
  margin: 0 0 12px;
  font: 600 2.25rem/1.15 var(--heading-font);
}

h2 {
  margin: 36px 0 8px;
  font: 600 1.3rem/1.3 var(--heading-font);
}

p {
  margin: 0 0 12px;
}

a {
  color: var(--primary);
}

.lead {
  color: var(--on-surface-variant);
  font-size: 1.15rem;
}

.date,
footer {
  color: var(--on-surface-variant);
  font-size: 0.9rem;
}

.button {
  display: block;
  max-width: 24rem;
  margin-top: 28px;
  padding: 13px 24px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
}

aside {
  margin-top: 36px;
  padding: 20px 20px 8px;
  border-radius: 20px;
  background: var(--surface-variant);
}

aside h2 {
  margin-top: 0;
}

footer {
  padding-top: 8px;
  border-top: 1px solid var(--outline-variant);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

nav a {
  padding: 11px 0;
}
