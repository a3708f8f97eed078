html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* Phones draw neither scroll bars nor a browser focus ring on text fields. */
* {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
#root textarea:not([rows]) {
  field-sizing: content;
}

/* Unlike CSS, a phone's layout never shrinks an icon by default. */
#root svg {
  flex-shrink: 0;
}

#splash-screen {
  position: fixed;
  inset: 0;
  background: url('../../src/assets/logo.svg') center / 96px no-repeat #11355a;
}

.system-banner,
.system-settings {
  box-sizing: border-box;
  border: 0;
  border-radius: 18px;
  background: #fafbfd;
  box-shadow: 0 8px 28px rgb(12 22 38 / 30%);
  color: #11355a;
  font: 14px/20px Poppins-Regular, sans-serif;
}

.system-banner {
  position: fixed;
  z-index: 10000;
  top: calc(env(safe-area-inset-top) + 8px);
  right: 8px;
  width: min(100% - 16px, 400px);
  padding: 12px 16px 12px 62px;
  background: url('../../src/assets/logo.svg') 12px center / 38px no-repeat
    #fafbfd;
  text-align: left;
  cursor: pointer;
  animation: slide-in 200ms ease-out;
}

.system-banner strong,
.system-settings strong {
  display: block;
  font-family: Poppins-SemiBold, sans-serif;
  font-weight: normal;
}

.system-settings {
  width: 320px;
  padding: 20px;
}

.system-settings label {
  display: flex;
  justify-content: space-between;
  padding: 12px 0;
  text-transform: capitalize;
}

.system-settings button {
  width: 100%;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: #11355a;
  color: #fff;
  font: inherit;
}

@keyframes slide-in {
  from {
    transform: translateY(-120%);
  }
}

/* react-native-web ignores thumbColor while a Switch is on, and draws a thin track. */
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 26px !important;
  border-radius: 13px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
  scale: 0.9;
}
