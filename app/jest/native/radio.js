/** The phone's connection, and the requests that went over it. Like the disk, it outlives a restart. */
globalThis.phoneRadio ??= { connected: true, sent: [] };

module.exports = globalThis.phoneRadio;
