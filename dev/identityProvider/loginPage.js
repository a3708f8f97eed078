const {renderPage} = require('../stack/renderPage');
const {TEST_LOGINS} = require('./testLogins');

function renderLoginButton({name, email, description}) {
  return `<button class="card" name="email" value="${email}">
    <strong>${name}</strong><small>${description} · ${email}</small>
  </button>`;
}

function renderLoginPage() {
  const buttons = Object.values(TEST_LOGINS).map(renderLoginButton).join('');
  return renderPage({
    title: 'Choose an account',
    subtitle: 'Test logins, for development only',
    bodyHtml: `<form method="post">${buttons}</form>
      <form method="post">
        <label for="email">Another email</label>
        <input id="email" name="email" type="email" required>
        <button class="primary">Continue</button>
      </form>`,
  });
}

module.exports = {renderLoginPage};
