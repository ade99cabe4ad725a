@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e5e7eb, #020617);
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  /* Makes the frame the containing block of fixed-position toasts. */
  transform: translateZ(0);
}

#phone * {
  scrollbar-width: none;
}

#panel {
  display: none;
  flex-direction: column;
  gap: 12px;
  width: 260px;
}

#panel :is(h2, p, fieldset) {
  margin: 0;
}

#clipboard {
  display: block;
  max-height: 30dvh;
  overflow: auto;
  white-space: pre-wrap;
}

.notification {
  position: fixed;
  top: 8px;
  box-sizing: border-box;
  width: min(374px, 100vw - 16px);
  padding: 12px 16px;
  border-radius: 16px;
  background: #1f2937;
  color: #fff;
  white-space: pre-line;
  pointer-events: none;
}

@media (width > 480px) {
  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
    box-shadow: 0 0 0 1px #64748b;
  }
}

@media (width > 720px) {
  #panel {
    display: flex;
  }
}
