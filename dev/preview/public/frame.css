/* The page is as wide as the phone's screen, because that is where the app reads its own width. */
html {
  --screen-inset: 32px 0 0;
  --screen-radius: 0;
  height: 100%;
  overflow: hidden;
  background: #14181f;
}

body {
  position: relative;
  height: 100%;
  margin: 0;
  font:
    13px system-ui,
    sans-serif;
}

/* The app and each modal that it opens. Containment holds their fixed children on the screen. */
body > div:not(:empty) {
  position: absolute;
  inset: var(--screen-inset);
  display: flex;
  border-radius: var(--screen-radius);
  contain: paint;
}

#root {
  background: #fff;
}

#controls {
  display: flex;
  justify-content: space-between;
  padding: 0 12px;
  color: #e6e9ee;
  line-height: 32px;
  user-select: none;
}

#controls label,
#controls summary {
  cursor: pointer;
}

#controls label {
  display: flex;
  align-items: center;
  gap: 8px;
}

#controls input {
  width: 36px;
  height: 24px;
  margin: 0;
  border: 2px solid #14181f;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #6b7482;
  appearance: none;
  cursor: inherit;
}

#controls input:checked {
  background-color: #e8830c;
  background-position: right;
}

#controls details > div {
  position: absolute;
  right: 0;
  z-index: 2;
  padding: 4px 12px 8px;
  border-radius: 0 0 8px 8px;
  background: #14181f;
}

.notice {
  margin: auto;
  padding: 32px;
  font-size: 16px;
  line-height: 1.5;
  text-align: center;
}

.notice h1 {
  font-size: 20px;
}

.banner {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 1;
  display: flex;
  max-width: 420px;
  margin: auto;
  border-radius: 18px;
  background: #f7f8fa;
  box-shadow: 0 6px 24px #0005;
}

.banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #14181f;
  font:
    14px / 1.35 system-ui,
    sans-serif;
  cursor: pointer;
}

.banner button:first-child {
  display: grid;
  flex: 1;
  text-align: left;
  overflow-wrap: anywhere;
}

.banner small {
  color: #565e6b;
}

.map {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

.scanner {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: #14181f;
  color: #fff;
}

.scanner label {
  display: grid;
  gap: 8px;
  text-align: center;
}

.scanner input {
  width: 180px;
  padding: 12px;
  border: 0;
  border-radius: 8px;
  font-size: 16px;
}

/* Wider than a tablet held upright: a phone in the middle of the window. */
@media (min-width: 1040px) {
  html {
    --screen-inset: 48px 0 20px;
    --screen-radius: 28px;
    display: grid;
    align-items: center;
    width: 390px;
    margin: auto;
  }

  * {
    scrollbar-width: none;
  }

  body {
    height: min(100vh, 912px);
  }

  #root {
    box-shadow:
      0 0 0 8px #000,
      0 0 0 10px #3a414d;
  }
}

/*
 * A phone keeps a covered screen laid out. Without that, its list measures empty rows and loses its
 * place. The navigator's options will not do: in a browser `detachInactiveScreens={false}` collapses
 * every screen, and `detachPreviousScreen: false` would have phones draw the covered ones.
 */
#root div[style='display: none;'] {
  display: flex !important;
  visibility: hidden;
}
