/* Korean wraps between words, as it does on iOS. */
body {
  word-break: keep-all;
}
/* As on a phone, a covered screen keeps its layout. A list of rows 0 high would mount them all. */
[style*='z-index: -1'] > [aria-hidden='true'],
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
[tabindex='-1'] {
  outline: none;
}
#preview-options {
  display: none;
}

.date-input {
  position: relative;
  display: grid;
  border-radius: 10px;
}
.date-input:focus-within {
  outline: auto;
}
.date-input input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  opacity: 0;
  cursor: pointer;
}

.report-viewer {
  width: min(860px, 100vw);
  max-width: none;
  height: 100vh;
  max-height: none;
  padding: 0;
  border: 0;
}
.report-viewer[open] {
  display: grid;
  grid-template: auto 1fr / 1fr 1fr;
}
.report-viewer iframe {
  grid-column: span 2;
  width: 100%;
  height: 100%;
  border: 0;
}
.report-viewer button {
  height: 52px;
  border: 0;
  background: #1e1b4b;
  color: #fff;
  font: 16px Pretendard-SemiBold;
  cursor: pointer;
}

@media (min-width: 900px) {
  html {
    overflow: hidden;
    background: #cbd5e1;
  }
  /* The transform keeps sheets and dialogs, which are fixed, inside the phone. */
  html body {
    width: 390px;
    margin: 0 auto;
    overflow: visible;
    transform: translateZ(0);
    box-shadow: 0 0 40px #0f172a55;
  }
  #preview-options {
    position: absolute;
    top: 24px;
    left: 100%;
    display: grid;
    gap: 12px;
    margin-left: 28px;
    font: 15px Pretendard-SemiBold;
    white-space: nowrap;
  }
  #preview-options a {
    color: #1e1b4b;
  }
}
