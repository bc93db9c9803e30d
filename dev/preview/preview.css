@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* As on a phone, a covered screen keeps its layout. Without one, FlashList
   measures every row as 0 high, and mounts all of them to fill the viewport. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #1e2433;
  }

  /* The transform keeps modals, which have a fixed position, in the frame. */
  body {
    width: 360px;
    height: min(780px, 96vh);
    border-radius: 24px;
    background: #fff;
    transform: translateZ(0);
  }
}

.output-notice::before {
  content: attr(data-description);
  position: fixed;
  inset: auto 12px 96px;
  z-index: 10000;
  padding: 12px;
  border-radius: 12px;
  background: #1e2433;
  color: #fff;
  font: 13px/1.4 Inter-Regular;
  white-space: pre-wrap;
  pointer-events: none;
}

.date-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin: auto 32px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 0 0 100vmax rgb(30 36 51 / 45%);
}

.date-picker > * {
  height: 48px;
  padding: 0 12px;
  border: 1px solid #dfe2ec;
  border-radius: 10px;
  background: #fff;
  font: 15px Inter-SemiBold;
}

.date-picker > input {
  grid-column: span 2;
}
