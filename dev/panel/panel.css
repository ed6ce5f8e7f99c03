.sim-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: 360px;
  padding: 14px;
  overflow-y: auto;
  border: solid var(--sim-hairline);
  border-width: 0 0 0 1px;
  background: var(--sim-page);
  color: var(--sim-foreground);
  color-scheme: dark;
  scrollbar-width: thin;
  user-select: none;
}
.sim-panel > * {
  flex: none;
}
.sim-panel > header,
.sim-row,
.sim-section > button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-height: 32px;
}
.sim-panel h2 {
  font-size: 16px;
  font-weight: 700;
}
.sim-panel :is(p, figcaption) {
  color: var(--sim-muted);
  font-size: 12px;
}
.sim-panel [role='alert'] {
  color: var(--sim-warning);
}

/* Views */
.sim-panel canvas {
  outline: 1px solid var(--sim-hairline);
  cursor: grab;
  touch-action: none;
}
.sim-panel figcaption {
  margin-top: 6px;
  text-align: center;
}
.sim-finder canvas {
  width: 100%;
  height: 190px;
  border-radius: 16px;
}
.sim-eyepiece canvas {
  width: 140px;
  height: 140px;
  border-radius: 50%;
}
.sim-tube {
  display: flex;
  gap: 14px;
}
.sim-push {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: 6px;
}
.sim-pad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
}
.sim-pad > :nth-child(1) {
  grid-column: 2;
}
.sim-pad > :nth-child(2) {
  grid-column: 1;
}

/* Sections */
.sim-section {
  border-top: 1px solid var(--sim-hairline);
}
.sim-section > button {
  width: 100%;
  min-height: 36px;
  padding-right: 4px;
  font-weight: 600;
}
.sim-section > button::after {
  content: '';
  padding: 3px;
  border: solid var(--sim-muted);
  border-width: 0 1.5px 1.5px 0;
  rotate: 45deg;
}
.sim-section > [aria-expanded='true']::after {
  rotate: 225deg;
}
.sim-section > div {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding-bottom: 12px;
}
