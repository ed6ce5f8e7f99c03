.sim-row > span {
  flex: none;
  color: var(--sim-muted);
}
.sim-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--sim-control);
  font-weight: 600;
}
.sim-choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 3px;
}
.sim-choices button,
.sim-input {
  height: 28px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--sim-surface);
  font-size: 12px;
}
.sim-choices button::first-letter {
  text-transform: uppercase;
}
.sim-primary,
.sim-choices [aria-checked='true'] {
  background: var(--sim-primary);
}
:is(.sim-button, .sim-choices button):hover {
  filter: brightness(1.2);
}
:is(.sim-button, .sim-choices button):active {
  scale: 0.95;
}
.sim-input[type='number'] {
  width: 96px;
}
.sim-input:invalid {
  outline: 1px solid var(--sim-danger);
}
.sim-switch {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, var(--sim-foreground) 7.5px, transparent 8.5px) left / 22px
    no-repeat var(--sim-control);
  cursor: pointer;
  transition: background 120ms;
  appearance: none;
}
.sim-switch:checked {
  background-color: var(--sim-primary);
  background-position: right;
}
