const {escapeHtml, renderPage} = require('../stack/renderPage');

function renderAttachment({fileName, contentType, contentBase64}) {
  const url = escapeHtml(`data:${contentType};base64,${contentBase64}`);
  const name = escapeHtml(fileName);
  return `<a href="${url}" download="${name}">${name}</a>`;
}

function renderMessage({subject, to, receivedAt, text, attachments}) {
  const time = new Date(receivedAt).toLocaleTimeString();
  return `<article class="card">
    <strong>${escapeHtml(subject)}</strong>
    <small>To ${escapeHtml(to.join(', '))} · ${time}</small>
    <pre>${escapeHtml(text)}</pre>
    ${attachments.map(renderAttachment).join(' ')}
  </article>`;
}

function renderInboxPage(messages) {
  return renderPage({
    title: 'Sent email',
    subtitle: 'Nothing here leaves this computer',
    bodyHtml:
      messages.map(renderMessage).join('') ||
      'No email yet. Send a quote from the app, then reload this page.',
  });
}

module.exports = {renderInboxPage};
