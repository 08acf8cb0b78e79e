import { addChargeLine } from './addChargeLine';
import { addNote } from './addNote';
import { addOrder } from './addOrder';
import { addPayment } from './addPayment';
import { addSignature } from './addSignature';
import { assignPart } from './assignPart';
import { setClaimRef } from './setClaimRef';
import { addAttachment, setCaption, voidAttachment } from './attachments';
import { setJobSerial, setLineSerials } from './setSerials';
import { setStatus } from './setStatus';
import { setPayments, setTracking } from './switches';
import { voidChargeLine, voidNote, voidPayment } from './voidRow';

/** Every kind of change. The first that matches a change's entity, op and payload handles it. */
export const kinds = {
  addNote,
  addChargeLine,
  addPayment,
  voidNote,
  voidChargeLine,
  voidPayment,
  setStatus,
  setClaimRef,
  setJobSerial,
  setLineSerials,
  addOrder,
  assignPart,
  addAttachment,
  setCaption,
  voidAttachment,
  addSignature,
  setTracking,
  setPayments,
};
