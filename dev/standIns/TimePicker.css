.time-picker {
  position: relative;
  display: flex;
  justify-content: center;

  &::before {
    content: '';
    position: absolute;
    inset: 44px 0;
    border-radius: 12px;
    background: light-dark(#fff, #1a1a1a);
  }

  [role='radiogroup'] {
    position: relative;
    height: 44px;
    padding: 44px 0;
    overflow-y: auto;
    scroll-snap-type: y mandatory;
  }

  button {
    display: block;
    width: 88px;
    height: 44px;
    border: 0;
    background: none;
    color: light-dark(#666, #aeb2bc);
    font-size: 17px;
    cursor: pointer;
    scroll-snap-align: center;
  }

  button[aria-checked='true'] {
    color: light-dark(#1a1a1a, #f5f5f5);
    font-size: 22px;
    font-weight: 800;
  }
}
