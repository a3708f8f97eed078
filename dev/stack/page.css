* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: light-dark(#f5f7fb, #0c1626);
  color: light-dark(#11355a, #f2f6fc);
  color-scheme: light dark;
  font: 15px/22px Poppins, sans-serif;
}

header,
main {
  padding: 20px max(16px, 50% - 280px);
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  border-radius: 0 0 20px 20px;
  background: #11355a;
  color: #c5d4e6;
  font-size: 13px;
}

h1 {
  margin: 0;
  color: #fff;
  font-size: 24px;
  line-height: 32px;
}

button,
input,
pre,
a {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

small,
strong,
label {
  display: block;
}

small {
  color: light-dark(#56667d, #a9b8ce);
  font-size: 13px;
}

pre {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.card,
input {
  width: 100%;
  margin-bottom: 10px;
  padding: 14px 16px;
  border: 1px solid light-dark(#dfe5ee, #2b3d59);
  border-radius: 14px;
  background: light-dark(#fff, #17243a);
  text-align: left;
}

button.card:hover {
  border-color: #f5a54a;
}

label {
  margin-top: 14px;
  font-size: 13px;
  font-weight: 600;
}

.primary {
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 12px;
  background: #f5a54a;
  color: #11355a;
  font-weight: 600;
}
