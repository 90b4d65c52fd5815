@import '../fonts.css';

:root {
  --status-bar-height: 44px;
  --home-indicator-height: 24px;
  color-scheme: dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #2b2b2b;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * react-native-safe-area-context measures an element padded with
 * env(safe-area-inset-*), which a desktop browser resolves to 0.
 */
body > div[style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--home-indicator-height) !important;
}

.statusBar,
.homeIndicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.statusBar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 0 24px;
  color: #f3efe0;
  font: 14px PlusJakartaSans-SemiBold;
}

.statusBar time {
  flex: 1;
}

.homeIndicator {
  bottom: 8px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #f3efe066;
}

.hasKeyboard .homeIndicator {
  display: none;
}
