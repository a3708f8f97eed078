export default {
  email_not_configured:
    'Email isn’t set up for your company. Share the PDF instead.',
  quote_empty: 'Add an item before you send this quote.',
  quote_not_accepted: 'Only an accepted quote can become a project.',
  quote_not_draft: 'This quote has been sent, so it can’t be changed.',
  quote_not_sent: 'This quote isn’t waiting for an answer any more.',
};
