body {
  min-height: 100vh;
  background: radial-gradient(
      640px 420px at 88% 40px,
      color-mix(in srgb, var(--accent) 16%, transparent),
      transparent
    )
    no-repeat var(--background);
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

main {
  gap: 20px;
  max-width: 1680px;
  margin: 0 auto;
  padding: 28px 32px 48px;
}

ul {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 28px;
  line-height: 1.3;
}

h2 {
  font-size: 22px;
  line-height: 1.4;
}

h3 {
  font-size: 17px;
}

.section-label {
  color: var(--textMuted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.stack > .section-label {
  margin: 4px 4px -8px;
}

.introduction {
  margin-top: 8px;
  color: var(--textSecondary);
}

.narrow {
  width: min(720px, 100%);
  margin: 0 auto;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 420px;
  gap: 24px;
  align-items: start;
}

.page-header {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  align-items: center;
  justify-content: flex-end;
  min-height: 64px;
  padding: 0 20px 0 32px;
  border-bottom: 1px solid var(--border);
  background: var(--toolbar);
}

.top-bar.signed-out {
  border: 0;
  background: none;
}

.top-bar .tabs {
  flex: 1;
  height: 63px;
}

.account-email {
  margin-right: 12px;
}

.brand {
  display: flex;
  gap: 6px;
  align-items: center;
  margin-right: 32px;
  font-size: 17px;
  font-weight: 700;
}

.brand img {
  width: 34px;
  margin-right: 6px;
}

.brand span {
  color: var(--textMuted);
  font-weight: 400;
}

.tabs {
  display: flex;
}

.tabs.underlined {
  border-bottom: 1px solid var(--border);
}

.tabs a {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 20px;
  color: var(--textMuted);
  font-weight: 700;
  white-space: nowrap;
}

.tabs a:hover,
.tabs [aria-current] {
  color: var(--text);
}

.tabs [aria-current] {
  box-shadow: inset 0 -2px var(--text);
}

.top-bar .tabs [aria-current] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--accent);
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card:empty {
  display: none;
}

.card > a:focus-visible {
  outline-offset: -2px;
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 56px;
  padding: 12px 16px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row > div:first-of-type {
  flex: 1;
}

.row > .icon {
  color: var(--link);
}

.row[href]:hover {
  background: var(--surfaceRaised);
}

.tiles {
  display: flex;
  flex: none;
  gap: 8px;
}

.tiles div {
  display: flex;
  flex-direction: column-reverse;
  min-width: 104px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surfaceRaised);
  text-align: center;
}

.tiles dt {
  color: var(--textMuted);
  font-size: 12px;
}

.tiles dd {
  font-size: 22px;
  font-weight: 700;
  line-height: 1.3;
}

.tiles dd:empty::before {
  content: '–';
}

@media (width < 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .page-header {
    flex-wrap: wrap;
  }

  .account-email {
    display: none;
  }
}
