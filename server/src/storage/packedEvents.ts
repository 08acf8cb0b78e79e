import { deflateRawSync, inflateRawSync } from 'node:zlib';

/** Lets a lone event zip as well as a batch. Stored events cannot be read if it ever changes. */
const dictionary = Buffer.from(
  '"kind":"photo","remoteKey":null,"caption":null,"bytes":,"sha256":"","signerName":"","attachmentId":"' +
    '","partId":"","qty":1,"target":"job","orderId":null,"fittedAt":"","fittedBy":"","chargeId":' +
    '"entity":"job","op":"update","number":"","type":"serviceJob","customerId":"","assigneeId":"' +
    '","scheduledStart":"","scheduledEnd":":00:00.000Z","status":"completed","statusAt":"","statusBy":"' +
    '","itemDescription":"","productId":null,"serial":null,"faultDescription":null,"claimRef":null,' +
    '"outstandingBalance":0,"updatedAt":":change","kind":"status","text":"Status changed from en route to on site' +
    '"detail":{"from":"enRoute","to":"onSite","reason":null},"entity":"payment","method":"card",' +
    '"reference":null,"takenAt":"","takenBy":"","settledTotal":null"entity":"chargeLine","kind":"charge",' +
    '"description":"","quantity":1,"unitPrice":,"amount":,"taxable":true,"taxRate":20,"taxIncluded":false,' +
    '"category":"labour","billTo":"customer","unit":null,"partId":null,"sourceId":null,"discountId":null,' +
    '"purchase":null[{"id":"","entity":"historyEntry","op":"create","jobNumber":"","orderNumber":null,' +
    '"username":"","at":"","receivedAt":"","outcome":"accepted","record":{"id":"","jobId":"","kind":"note",' +
    '"text":"","authorId":"","createdAt":"","subjectId":null,"detail":null,"customerVisible":false,' +
    '"replacesId":null,"voidedAt":null,"voidReason":null},"entry":null,"voided":null,"voidId":null,' +
    '"causeId":null,"rescued":false}]',
);

export const packEvents = (events: readonly object[]): Buffer =>
  deflateRawSync(JSON.stringify(events), { dictionary, level: 1 });

export const unpackEvents = (packed: Buffer): unknown[] =>
  JSON.parse(inflateRawSync(packed, { dictionary }).toString()) as unknown[];
