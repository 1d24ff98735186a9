/* Parts shared by the pages and the toolbar of a printed document. Colours come from tokens.css. */

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

[data-theme='navy'] {
  color-scheme: dark;
}

.office {
  color: var(--text);
  font:
    15px/1.5 'Noto Sans JP Variable',
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  word-break: auto-phrase;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

a {
  color: inherit;
  text-decoration: none;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
}

.muted {
  color: var(--textMuted);
  font-size: 13px;
  font-weight: 400;
}

.neutral {
  --tone: var(--textSecondary);
  --tint: var(--textSecondary);
}

.success {
  --tone: var(--success);
  --tint: var(--successTint);
}

.warning {
  --tone: var(--warning);
  --tint: var(--warningTint);
}

.danger {
  --tone: var(--danger);
  --tint: var(--dangerTint);
}

.neutral,
.success,
.warning,
.danger {
  color: var(--tone);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
}

.badge {
  display: inline-flex;
  flex: none;
  gap: 4px;
  align-items: center;
  max-width: min(280px, 100%);
  padding: 2px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tint) 12%, transparent);
  font-size: 13px;
  font-weight: 700;
}

.badge .icon {
  width: 15px;
  height: 15px;
}

.button {
  display: inline-flex;
  flex: none;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid color-mix(in srgb, currentColor 40%, transparent);
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone, var(--accent)) 10%, transparent);
  color: var(--tone, var(--link));
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
  transition:
    background-color 120ms,
    opacity 120ms;
}

.button:hover {
  background: color-mix(in srgb, var(--tone, var(--accent)) 18%, transparent);
}

.button:active {
  opacity: 0.7;
}

.button.primary {
  border-color: transparent;
  background: var(--tone, var(--accent));
  color: var(--onAccent);
}

.button.primary:hover {
  background: color-mix(in srgb, var(--tone, var(--accent)) 85%, var(--text));
}

.button.quiet {
  padding: 0 12px;
  border-color: transparent;
  background: none;
  color: var(--textSecondary);
  font-size: 13px;
}

.button.round {
  width: 48px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--surfaceRaised);
  color: var(--text);
}

.button.quiet:hover,
.button.round:hover {
  background: var(--border);
}

.button:disabled,
a.button:not([href]) {
  opacity: 0.45;
  pointer-events: none;
}

.actions,
.pagination {
  display: flex;
  flex: none;
  gap: 12px;
  align-items: center;
  justify-content: center;
}
