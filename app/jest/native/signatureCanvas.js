const { createElement, useImperativeHandle } = require('react');

const STROKE = {
  points: [
    { x: 20, y: 60 },
    { x: 220, y: 40 },
  ],
};

/** The pad's page runs in a web view, which jest does not have. This one holds a single stroke. */
module.exports = function SignatureCanvas({ ref, onGetData, onOK, onBegin }) {
  useImperativeHandle(ref, () => ({
    fromData() {},
    getData: () => onGetData(JSON.stringify([STROKE])),
    readSignature: () => onOK('data:image/jpeg;base64,/9j/2Q=='),
  }));
  return createElement('SignatureCanvas', { testID: 'SignatureCanvas', onBegin });
};
