html {
  --page-color: light-dark(#d9dae0, #26282e);
  display: grid;
  place-items: center;
  height: 100%;
  background: var(--page-color);
  color: light-dark(#1a1a1a, #f5f5f5);
}

/* Inter stands in for the phone's system font. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

/* On a phone, text can shrink below the width of its longest word. */
[dir='auto'] {
  min-width: 0;
}

/* The app draws its own focus border around a field. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Keeps the scroll offset out of `measureLayout`, as on a phone. Dragging depends on that. */
[data-testid='checklist-items'] {
  position: static !important;
  transform: none !important;
}

/* The body is the phone. Its transform confines sheets, which have a fixed position. */
body {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  margin: 0;
  background: light-dark(#f5f5f5, #0a0a0a);
  transform: translateZ(0);
}

main {
  display: flex;
  flex: 1;
  min-height: 0;
}

body > header {
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 44px;
  padding: 0 16px;
  color: light-dark(#666, #aeb2bc);
  font-size: 12px;
  font-weight: 600;

  button {
    height: 100%;
    padding: 0;
    border: 0;
    background: none;
    color: light-dark(#274dd3, #8fa8ff);
    font: inherit;
    cursor: pointer;
  }
}

#scenario-menu {
  width: 220px;
  max-height: 92%;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  box-shadow: 0 8px 32px #0003;
  font-size: 13px;

  strong {
    font-size: 18px;
  }

  a {
    display: block;
    margin: 0 -8px;
    padding: 5px 8px;
    border-radius: 12px;
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }

  a:hover {
    background: #8882;
  }

  a[aria-current='true'] {
    background: #274dd3;
    color: #fff;
  }
}

@media (width >= 600px) {
  body {
    width: 390px;
    height: min(844px, 100dvh - 32px);
  }

  body > header {
    padding: 0 28px;
  }

  /* The bezel. Its shadow covers the square corners of the screen. */
  body::after {
    content: '';
    position: fixed;
    inset: -8px;
    z-index: 10000;
    border: 8px solid #000;
    border-radius: 40px;
    box-shadow: 0 0 0 8px var(--page-color);
    pointer-events: none;
  }
}

@media (width >= 1000px) {
  body > header button {
    display: none;
  }

  #scenario-menu {
    display: block;
    inset: 0 auto 0 -300px;
  }
}
