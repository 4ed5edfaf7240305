@font-face {
  font-family: BreeSerif-Regular;
  font-display: swap;
  src: url('../assets/fonts/BreeSerif-Regular.ttf');
}

@font-face {
  font-family: Barlow-Medium;
  font-display: swap;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  font-display: swap;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  background: #15110e;
  overflow: hidden;
  overscroll-behavior: none;
  scrollbar-color: #857564 transparent;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  text-rendering: geometricPrecision;
}

:focus-visible {
  outline: 2px solid #f4ebdd;
  outline-offset: -2px;
}

/* A screen takes the focus only to pass it on to its first control. */
main:focus-visible {
  outline: none;
}

/* A covered screen normally has no layout, and a list that measures its rows would lose its place. */
[aria-hidden='true']:has(#virtual-list) {
  display: flex !important;
  visibility: hidden;
}

noscript {
  position: absolute;
  inset: 40% 1rem;
  text-align: center;
}
