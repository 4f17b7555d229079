@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
  color-scheme: dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* The heights and the breakpoint match the insets in PhoneSafeArea.tsx. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 20px;
  padding: 0 8px;
  color: #fff;
  font:
    500 12px Roboto,
    sans-serif;
}

@media (min-height: 780px) {
  .status-bar {
    height: 47px;
    padding: 0 28px;
    font-size: 15px;
  }

  .home-indicator {
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: #fff;
  }
}
