import maxBy from 'lodash-es/maxBy';

export const TEMPLATE_PLACEHOLDERS = [
  '{client}',
  '{address}',
  '{project}',
  '{company}',
];

const STATUS_ORDER = ['draft', 'awaiting_signature', 'signed'];

export const canSign = document =>
  document.status === 'awaiting_signature' && !document.archivedAt;

/** Returns a template placeholder that is still in `text`, or undefined. */
export const findPlaceholder = text =>
  TEMPLATE_PLACEHOLDERS.find(placeholder =>
    text.toLowerCase().includes(placeholder),
  );

/**
 * Returns the latest of several cached states of one document, or the first of
 * equal ones. Status and version only ever advance.
 */
export const findLatestState = states =>
  maxBy(states, ({status, version}) => STATUS_ORDER.indexOf(status) + version);

const applySignAction = (documents, {payload, isAccepted}) => {
  const {document: signedText, signature} = payload;
  if (documents.some(document => document.signature?.id === signature.id)) {
    return documents;
  }
  const signedDocument = {
    ...signedText,
    status: 'signed',
    signature,
    isUnsent: !isAccepted,
  };
  const isUnchanged = document =>
    document.id === signedText.id &&
    document.version === signedText.version &&
    canSign(document);

  // The server files the signature of a changed document on a copy with this id.
  return documents.some(isUnchanged)
    ? documents.map(document =>
        isUnchanged(document) ? signedDocument : document,
      )
    : [{...signedDocument, id: signature.id}, ...documents];
};

/** Lays queued signatures over documents, as the server will file them. */
export const applySignActions = (documents, actions) =>
  actions.reduce(applySignAction, documents);
