/**
 * oidc-provider's storage interface, one instance per model. The built-in one
 * evicts records and prints a warning at every start.
 */
class MemoryAdapter {
  records = new Map();

  async upsert(id, payload) {
    this.records.set(id, payload);
  }

  async find(id) {
    return this.records.get(id);
  }

  async findByUid(uid) {
    return [...this.records.values()].find(payload => payload.uid === uid);
  }

  async consume(id) {
    this.records.get(id).consumed = Math.floor(Date.now() / 1000);
  }

  async destroy(id) {
    this.records.delete(id);
  }

  async revokeByGrantId(grantId) {
    for (const [id, payload] of this.records) {
      if (payload.grantId === grantId) {
        this.records.delete(id);
      }
    }
  }
}

module.exports = {MemoryAdapter};
