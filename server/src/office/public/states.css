/* Notices, and the empty, locked and error states. */

.notice {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 40%, transparent);
  border-radius: 12px;
  background: color-mix(in srgb, var(--tint) 12%, var(--toolbar));
}

.notice p {
  flex: 1;
  color: var(--textSecondary);
}

.notice b {
  display: block;
  color: var(--tone);
}

.notice a {
  color: var(--link);
  font-weight: 700;
}

.state {
  display: flex;
  flex-direction: column;
  gap: 12px;
  align-items: center;
  padding: 8vh 32px;
  text-align: center;
  text-wrap: balance;
}

.state h1 {
  font-size: 22px;
}

.state p {
  max-width: 480px;
  color: var(--textMuted);
}

.state > .button,
.state > .actions {
  margin-top: 12px;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--surfaceRaised);
  color: var(--tone, var(--link));
}

.icon-circle .icon {
  width: 32px;
  height: 32px;
}
