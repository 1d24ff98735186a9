.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
  text-align: left;
}

.form .tabs {
  margin-top: -12px;
}

.form .tabs a {
  flex: 1;
}

.field {
  display: grid;
  gap: 4px;
  align-items: center;
}

.field label {
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 700;
}

.field .icon,
.field input {
  grid-area: 2 / 1;
}

.field .icon {
  z-index: 1;
  margin-left: 16px;
  color: var(--textMuted);
  pointer-events: none;
}

.field input {
  width: 100%;
  height: 48px;
  padding: 0 16px 0 48px;
  border: 1px solid color-mix(in srgb, var(--textMuted) 50%, transparent);
  border-radius: 12px;
  background: var(--toolbar);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

.field input::placeholder {
  color: var(--textMuted);
}

.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field p {
  font-size: 13px;
}

.welcome {
  display: flex;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  margin-top: max(-40px, 50vh - 460px);
  color: var(--textSecondary);
  text-align: center;
}

.welcome > img {
  width: 72px;
}

.welcome h1 {
  color: var(--text);
  font-size: 32px;
}

.welcome h1::after {
  display: block;
  width: 60px;
  height: 4px;
  margin: 12px auto 4px;
  border-radius: 2px;
  background: var(--accent);
  content: '';
}

.welcome .form {
  width: min(420px, 100%);
  margin-top: 16px;
}

.confirmation {
  width: min(560px, 100%);
  margin: 10vh auto 0;
  padding: 32px;
}

.drop-zone {
  position: relative;
  gap: 8px;
  padding: 32px;
  border: 2px dashed var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.drop-zone:hover,
.drop-zone:has(:focus-visible) {
  border-color: var(--accent);
}

/* The transparent input covers the zone, so the browser handles both a click and a drop. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

progress {
  display: block;
  width: 100%;
  accent-color: var(--accent);
}

.upload-icon {
  display: flex;
}
