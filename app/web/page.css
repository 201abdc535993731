@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Figtree-ExtraBold;
  src: url('../assets/fonts/Figtree-ExtraBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../assets/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #007e70;
}

/* A title takes the focus only to tell where the keyboard is. What scrolls would clip a ring drawn outside it. */
h1:focus-visible {
  outline: none;
}

[data-screen] div[tabindex='0']:not([role]):focus-visible {
  outline-offset: -3px;
  border-radius: 16px;
}

/* A screen out of sight keeps its size and scroll position, but is not drawn, read out or reached by the keyboard. */
[aria-hidden='true'] [data-screen] {
  content-visibility: hidden;
}
