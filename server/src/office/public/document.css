/* The frame around an album or a report form. None of it is printed. */

.document-frame {
  display: contents;
}

.document-frame::before {
  position: fixed;
  z-index: -1;
  inset: 0;
  background: var(--surfaceRaised);
  content: '';
}

.document-toolbar {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  gap: 16px;
  align-items: center;
  padding: 12px 32px;
  border-bottom: 1px solid var(--border);
  background: var(--toolbar);
}

.document-title {
  flex: 1;
  font-size: 17px;
}

:disabled > .while-enabled,
:enabled > .while-disabled {
  display: none;
}

@media screen {
  .page {
    margin: 24px auto;
    box-shadow: 0 2px 16px rgb(0 0 0 / 25%);
  }
}

@media print {
  .document-frame {
    display: none;
  }
}
