.picker {
  width: 100%;
  max-width: 360px;
  margin: 0 auto;
  color: light-dark(#11355a, #f2f6fc);
  font: 16px Poppins-Regular, sans-serif;
}

.picker button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.picker button:disabled {
  opacity: 0.3;
  cursor: default;
}

.picker-header {
  display: flex;
  align-items: center;
  padding-left: 10px;
  font-family: Poppins-SemiBold, sans-serif;
}

.picker-header time {
  flex: 1;
}

.picker-header button {
  width: 44px;
  height: 44px;
  font-size: 28px;
}

.picker-days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
}

.picker-days span {
  color: light-dark(#56667d, #a9b8ce);
  font-size: 12px;
}

.picker-days button {
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.picker-days [aria-current='date'] {
  box-shadow: inset 0 0 0 1.5px #f5a54a;
}

.picker-wheels {
  display: flex;
  justify-content: center;
  gap: 8px;
  font-size: 20px;
  mask-image: linear-gradient(transparent, #000 35%, #000 65%, transparent);
}

.picker-wheels [role='listbox'] {
  box-sizing: border-box;
  width: 76px;
  height: 220px;
  padding: 88px 0;
  overflow-y: auto;
}

.picker-wheels button {
  display: block;
  width: 100%;
  border-radius: 10px;
}

.picker button[aria-pressed='true'],
.picker button[aria-selected='true'] {
  background: light-dark(#11355a, #f5a54a);
  color: light-dark(#fff, #11355a);
  font-family: Poppins-SemiBold, sans-serif;
}
