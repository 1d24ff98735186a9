.ledger {
  display: grid;
  grid-template-columns: minmax(200px, 280px) minmax(50%, 1fr);
  gap: 24px;
  align-items: start;
}

.sidebar {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  padding: 8px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* A work type's name may hold a unit, so it is not upper-cased. */
.sidebar h2 {
  padding: 16px 16px 4px;
  letter-spacing: 0.04em;
  text-transform: none;
}

.sidebar h2:first-child {
  padding-top: 8px;
}

.sidebar a {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  padding: 8px 16px;
}

.sidebar a span {
  flex: none;
}

.sidebar a:hover {
  background: var(--surfaceRaised);
}

.sidebar a[aria-current] {
  background: var(--surfaceSelected);
  box-shadow: inset 3px 0 var(--accent);
  font-weight: 700;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(212px, 1fr));
  gap: 20px 16px;
}

.gallery a {
  display: block;
  border-radius: 12px;
}

.gallery a:hover .thumbnail {
  outline: 2px solid var(--accent);
}

.gallery .badges {
  margin-top: 4px;
}

.thumbnail {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--surfaceRaised);
  color: var(--textMuted);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo-caption {
  display: flex;
  gap: 8px;
  align-items: flex-start;
  justify-content: space-between;
  margin-top: 8px;
}

.photo-title {
  flex: 1;
}

.photo-viewer {
  position: sticky;
  top: 16px;
  display: grid;
  align-items: center;
  min-height: 420px;
}

.photo-viewer > img {
  width: 100%;
  max-height: calc(100vh - 220px);
  min-height: 420px;
  object-fit: contain;
}

.board-values {
  flex-wrap: wrap;
  gap: 8px;
}

.board-values .tiles {
  flex-wrap: wrap;
  width: 100%;
}

.board-values .tiles div {
  flex: 1 0 auto;
}

.board-values dd {
  font-size: 17px;
}
