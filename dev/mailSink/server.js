const {once} = require('node:events');
const http = require('node:http');
const {simpleParser} = require('mailparser');
const {SMTPServer} = require('smtp-server');
const {closeHttpServer, startListening} = require('../stack/network');
const {sendHtml} = require('../stack/renderPage');
const {LOOPBACK_ADDRESS} = require('../stack/settings');
const {renderInboxPage} = require('./inboxPage');

function toMessage(mail, envelope) {
  return {
    from: mail.from?.text ?? '',
    replyTo: mail.replyTo?.text ?? '',
    to: envelope.rcptTo.map(recipient => recipient.address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    attachments: mail.attachments.map(attachment => ({
      fileName: attachment.filename ?? 'attachment',
      contentType: attachment.contentType,
      contentBase64: attachment.content.toString('base64'),
    })),
    receivedAt: new Date().toISOString(),
  };
}

function createSmtpServer(messages) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(mail => {
        messages.unshift(toMessage(mail, envelope));
        callback();
      }, callback);
    },
  });
  return server.on('error', error => console.error(`Mail sink: ${error}`));
}

/** Serves `/messages[?to=address]` as JSON and every other path as a page. */
function createPageServer(messages, mailUrl) {
  return http.createServer((request, response) => {
    const {pathname, searchParams} = new URL(request.url, mailUrl);
    const recipient = searchParams.get('to');
    const matches = messages.filter(
      ({to}) => !recipient || to.includes(recipient),
    );
    if (pathname === '/messages') {
      response.writeHead(200, {'Content-Type': 'application/json'});
      response.end(JSON.stringify(matches));
    } else {
      sendHtml(response, renderInboxPage(matches));
    }
  });
}

/** Starts an SMTP server that keeps what it receives in memory, newest first. */
async function startMailSink({ports, listenAddress, mailUrl}) {
  const messages = [];
  const smtpServer = createSmtpServer(messages);
  const pageServer = createPageServer(messages, mailUrl);
  await once(smtpServer.listen(ports.smtp, LOOPBACK_ADDRESS), 'listening');
  await startListening(pageServer, ports.mailPage, listenAddress);
  return () => {
    smtpServer.close();
    closeHttpServer(pageServer);
  };
}

module.exports = {startMailSink};
