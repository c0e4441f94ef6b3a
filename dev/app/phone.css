@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #0f0e1a;
}
#root {
  display: flex;
  overflow: clip;
}
#root:empty::after {
  content: 'Loading Rumfa…';
  flex: 1;
  display: grid;
  place-items: center;
  background: #0f0e1a;
  color: #fff;
  font: 16px sans-serif;
}

/* A phone draws no ring round a field or bar beside a list; the app marks focus itself. */
input,
textarea,
select {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

[data-scaled] {
  font-size: var(--size) !important;
  line-height: var(--line) !important;
}

#banners {
  position: fixed;
  inset: 6px 64px auto;
  z-index: 10000;
  display: grid;
}
#banners button {
  grid-area: 1 / 1;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: #1f2230;
  box-shadow: 0 4px 16px rgb(0 0 0 / 35%);
  font: 12px/18px Inter-Regular;
  text-align: left;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
  cursor: pointer;
}
#banners button::first-line {
  font-family: Inter-Bold;
}

#controls {
  display: none;
}

@media (prefers-reduced-motion) {
  * {
    transition: none !important;
  }
}

@media (min-width: 700px) and (hover: hover) {
  html {
    display: grid;
    place-items: center;
    background: #d5d7da;
    overflow: hidden;
  }
  /* The transform keeps sheets and toasts, which are fixed, inside the phone. */
  body {
    width: 390px;
    height: min(844px, 100vh);
    transform: translateZ(0);
    box-shadow: 0 12px 48px rgb(0 0 0 / 30%);
  }
}

@media (min-width: 940px) and (hover: hover) {
  #controls {
    position: absolute;
    top: 16px;
    left: calc(100% + 32px);
    display: grid;
    gap: 12px;
    width: 230px;
    color: #1f2230;
    font: 14px DMSans-Regular;
  }
  #controls h2,
  #controls p {
    margin: 0;
  }
  #controls form {
    display: flex;
    gap: 6px;
  }
  #controls form * {
    min-width: 0;
    padding: 6px;
  }
}
