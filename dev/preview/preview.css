.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

/* A phone draws no focus ring around a text input. */
.phone input,
.phone textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
.phone textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
.phone div:has(+ input[role="switch"]:checked) {
  filter: brightness(0) invert(1) drop-shadow(0 1px 1.5px rgb(0 0 0 / 50%));
  box-shadow: none;
}

@media (min-width: 600px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #d8dbd4;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 24px;
  }
}

.watch {
  display: grid;
  justify-items: center;
  gap: 12px;
  width: 260px;
  font: 15px system-ui;
}

.watch section {
  display: flex;
  overflow: clip;
  margin: 12px;
  border-radius: 50%;
  box-shadow: 0 0 0 10px #2a2f2c;
}
