.sim-page {
  position: fixed;
  inset: 0;
  display: flex;
  background: var(--sim-frame);
  font:
    13px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
.sim-stage,
.sim-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

/* A desktop window: the phone on a stage, beside the panel. */
.sim-wide {
  background: #1c1c20;
  color: var(--sim-foreground);
}
.sim-wide .sim-stage {
  align-items: center;
  justify-content: center;
  gap: 28px;
  padding: 16px;
}
.sim-stage > header {
  position: absolute;
  inset: 14px 16px auto 20px;
  display: flex;
  align-items: center;
  gap: 8px;
}
.sim-stage > header h1 {
  flex: 1;
  font:
    24px Baumans,
    sans-serif;
  letter-spacing: 1px;
}
/* An upright phone reaches the top, so the buttons stack beside it. */
.sim-stage:has(.sim-portrait) > header {
  display: grid;
  grid-template-columns: 1fr auto;
}
.sim-stage > header button {
  grid-column: 2;
}
.sim-wide .sim-phone {
  flex: 0 1 auto;
  box-sizing: content-box;
  width: 844px;
  height: 390px;
  max-width: calc(100% - 20px);
  border: 10px solid var(--sim-frame);
  border-radius: 26px;
  outline: 1px solid var(--sim-faint);
  background: var(--sim-frame);
}
.sim-wide .sim-portrait {
  width: 390px;
  height: 844px;
}
.sim-wide .sim-phone > :first-child {
  overflow: hidden;
  border-radius: 16px;
}

/* A vibration shows as a ripple around the phone. */
.sim-haptic {
  position: absolute;
  inset: -10px;
  border-radius: 26px;
  pointer-events: none;
  animation: sim-ripple 700ms ease-out;
}
@keyframes sim-ripple {
  from {
    box-shadow: 0 0 0 0 var(--sim-accent);
  }
  to {
    box-shadow: 0 0 0 16px transparent;
  }
}

.sim-steps {
  display: flex;
  gap: 20px;
  max-width: 844px;
  color: var(--sim-muted);
  counter-reset: step;
}
.sim-steps li {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 8px;
  counter-increment: step;
}
.sim-steps li::before {
  content: counter(step);
  flex: none;
  width: 24px;
  border-radius: 50%;
  background: var(--sim-control);
  color: var(--sim-foreground);
  font-weight: 600;
  line-height: 24px;
  text-align: center;
}

/* A phone-sized window: the app is drawn smaller beside the open panel, and is never covered. */
.sim-compact:has(.sim-panel) .sim-phone {
  zoom: 0.65;
}
.sim-compact .sim-panel {
  width: 320px;
}
.sim-compact .sim-panel > header {
  position: sticky;
  top: 0;
  z-index: 1;
  align-self: flex-end;
  margin-bottom: -48px;
}
.sim-compact .sim-panel h2,
.sim-compact .sim-push p {
  display: none;
}
.sim-compact .sim-finder canvas {
  height: 130px;
}
.sim-compact .sim-eyepiece canvas {
  width: 100px;
  height: 100px;
}
@media (orientation: portrait) {
  .sim-compact {
    flex-direction: column;
  }
  .sim-compact .sim-panel {
    width: auto;
    height: min(310px, 40%);
    border-width: 1px 0 0;
  }
}

/* The handle fits in the app's 12-point margin, and is red so that it suits night mode. */
.sim-handle {
  position: absolute;
  top: calc(50% - 48px);
  right: 0;
  width: 12px;
  height: 96px;
  border-radius: 6px 0 0 6px;
  outline: none;
  background: #380000;
  color: #ff1400;
  font-size: 9px;
  font-weight: 700;
  letter-spacing: 1.5px;
  line-height: 12px;
  writing-mode: vertical-rl;
}
.sim-handle:is(:hover, :focus-visible) {
  background: #ff1400;
  color: #000;
}
