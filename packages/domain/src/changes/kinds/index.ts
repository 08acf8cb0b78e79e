import { addChargeLine } from './addChargeLine';
import { addDiscount } from './addDiscount';
import { addNote } from './addNote';
import { addOrder } from './addOrder';
import { addPayment, addRefund } from './addPayment';
import { addSignature } from './addSignature';
import { assignPart } from './assignPart';
import { setClaimRef } from './setClaimRef';
import { addAttachment, setCaption, voidAttachment } from './attachments';
import { fitPart } from './fitPart';
import { removePart } from './removePart';
import { acceptEstimate, declineEstimate } from './estimateAnswers';
import { addEstimateLine, removeEstimateLine } from './estimateLines';
import { setJobSerial, setLineSerials } from './setSerials';
import { setStatus } from './setStatus';
import { setVisit } from './setVisit';
import { setPayments, setTracking } from './switches';
import { voidChargeLine, voidDiscount, voidNote, voidPayment } from './voidRow';

/** Every kind of change. A new one has an entity and an op that no other has. */
export const kinds = {
  addNote,
  addChargeLine,
  addPayment,
  voidNote,
  voidChargeLine,
  voidPayment,
  addDiscount,
  voidDiscount,
  addRefund,
  setVisit,
  setStatus,
  setClaimRef,
  setJobSerial,
  setLineSerials,
  addOrder,
  assignPart,
  fitPart,
  removePart,
  addAttachment,
  setCaption,
  voidAttachment,
  addSignature,
  addEstimateLine,
  removeEstimateLine,
  acceptEstimate,
  declineEstimate,
  setTracking,
  setPayments,
};
