/**
 * Lays queued `actions` over `records`. Each payload is the record as it will be
 * saved, with its next `version`, or `{id, isDeleted}`. A new record comes last.
 */
export const applyRecordActions = (records, actions) => {
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const {payload, isAccepted} of actions) {
    const record = recordsById.get(payload.id);
    if (payload.isDeleted) {
      recordsById.delete(payload.id);
    } else if (!record || record.version < payload.version) {
      recordsById.set(payload.id, {
        ...record,
        ...payload,
        isUnsent: !isAccepted,
      });
    }
  }
  return [...recordsById.values()];
};
