@font-face {
  font-family: Feather;
  font-display: block;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

@font-face {
  font-family: 'Inksprig Heading';
  font-display: swap;
  src: url('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf');
}

@font-face {
  font-family: 'Inksprig Heading Japanese';
  font-display: swap;
  src: url('@expo-google-fonts/zen-kurenaido/400Regular/ZenKurenaido_400Regular.ttf');
  size-adjust: 88%;
  unicode-range: U+3000-30FF, U+4E00-9FFF, U+FF00-FFEF;
}

html:lang(ja) {
  --heading-fallback-font: 'Inksprig Heading Japanese';
}

/* The colours repeat `background` of themes.ts for the paint before React. */
html {
  background: #f5f0e3;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #171b23;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
}

button {
  margin: 0;
  padding: 0;
  border: 0 solid;
  font: inherit;
  text-align: start;
  touch-action: manipulation;
}

/* Tamagui defines one custom property per theme token. */
:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

span {
  text-wrap-style: pretty;
}

/* Zero specificity lets a paragraph set `wordBreak` and fill its lines. */
:where(span:lang(ja)) {
  line-break: strict;
  word-break: auto-phrase;
}

/* Tamagui's class for `$heading`. Zen Kurenaido is thinner than the body text. */
.font_heading:lang(ja) {
  -webkit-text-stroke-width: 0.4px;
}

#print-content {
  display: none;
}

@media print {
  html:has(#print-content) {
    background: none !important;
    color-scheme: light !important;
  }

  body:has(#print-content) > :not(#print-content) {
    display: none !important;
  }

  #print-content {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}
