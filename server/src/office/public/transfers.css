.transfers {
  width: 100%;
  border-collapse: collapse;
}

.transfers th,
.transfers td {
  padding: 12px 16px;
  text-align: left;
}

.transfers th {
  white-space: nowrap;
}

.transfers tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.transfers tbody tr:hover {
  background: var(--surfaceSelected);
  box-shadow: inset 3px 0 var(--accent);
}

.transfers a {
  font-size: 17px;
  font-weight: 700;
}

/* The project's link covers its whole row. */
.transfers a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.transfers .cover-photo {
  width: 112px;
  min-width: 112px;
  padding-right: 0;
}

.transfers .receipt,
.transfers .status {
  width: 220px;
  min-width: 220px;
}

.transfers .number {
  width: 120px;
  padding-right: 40px;
  text-align: right;
  white-space: nowrap;
}

.transfers td.number {
  font-size: 17px;
  font-weight: 700;
}

.transfers .chevron {
  width: 52px;
  color: var(--textMuted);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  margin-top: 8px;
  color: var(--textMuted);
  font-size: 13px;
}

.facts span {
  display: flex;
  gap: 6px;
  align-items: center;
}

.facts .icon {
  width: 16px;
  height: 16px;
}
