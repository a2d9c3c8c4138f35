.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: #d8dce1;
}
.phone-frame {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.phone-frame * {
  scrollbar-width: none;
}
.control-panel {
  display: none;
  width: 290px;
  max-height: calc(100% - 40px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.control-panel h1 {
  font-size: 18px;
  font-weight: 700;
}
.control-panel h2 {
  margin: 18px 0 4px;
  color: #4b5563;
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.control-panel p {
  margin: 4px 0 12px;
  color: #4b5563;
}
.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}
.control-panel select,
.control-panel input[type='number'] {
  width: 124px;
  padding: 4px 6px;
  border: 1px solid #d1d5db;
  border-radius: 6px;
  background: #fff;
}
.control-panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #008284;
}
.control-panel button {
  width: 100%;
  padding: 9px;
  border-radius: 10px;
  background: #008284;
  color: #fff;
  font-weight: 600;
}
.control-panel button:disabled {
  opacity: 0.4;
}
@media (min-width: 780px) {
  .phone-frame {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 40px;
    box-shadow: 0 0 0 10px #111827;
  }
  .control-panel {
    display: block;
  }
}

/* With emulated touch, the browser would scroll the list instead of dragging the row. */
[data-testid='dragHandle'] {
  touch-action: none;
}

/* A browser scrolls hidden overflow to reveal a focused marker, which a phone does not. */
[data-testid='greyMap'] {
  overflow: clip !important;
}

/* react-native-web's measureLayout subtracts a positioned ancestor's scroll offset; phones do not. */
[data-testid='attributeList'] {
  position: static !important;
  transform: none !important;
}
