export default {
  document_archived: 'This document is archived. Restore it first.',
  document_not_sent: 'This document hasn’t been sent for signature.',
  document_not_signed: 'This document hasn’t been signed yet.',
  document_signed: 'This document has been signed, so it can’t be changed.',
  not_a_photo: 'This file isn’t a photo.',
};
