import { jobDetail, searchParts } from '@field-service/sync';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { engine, newId } from '@/api/engine';
import { Sheet } from '@/components/ui';
import { startDemoServer } from './jest/demoServer';
import radio from './jest/native/radio';
import {
  chooseFromMenu,
  findJob,
  heading,
  open,
  openJob,
  openTab,
  press,
  read,
} from './jest/steps';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD = { screenX: 0, screenY: 544, width: 390, height: 300 };
const KEYBOARD_EVENT = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

const emit = (name, event) => act(async () => DeviceEventEmitter.emit(name, event));
const sheets = () => screen.UNSAFE_queryAllByType(Sheet);

/** Android gives Back to the window in front. An iPhone has none, and uses the button. */
function goBack(iosButton) {
  if (Platform.OS === 'ios') return press(iosButton);
  const front = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return front ? act(async () => front.props.onRequestClose()) : emit('hardwareBackPress');
}

/** Opens a sheet, which must end above the keyboard, take a first tap, and close on Back. */
async function trySheet(opener) {
  const behind = sheets().length;
  fireEvent.press((await screen.findAllByRole('button', { name: opener }))[0]);
  await waitFor(() => expect(sheets()).toHaveLength(behind + 1));
  const sheet = within(sheets().at(-1));
  const [frame] = sheet.UNSAFE_getByType(KeyboardAvoidingView).children;
  await act(async () => frame.props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW } }));
  await emit(`${KEYBOARD_EVENT}Show`, { endCoordinates: KEYBOARD });
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(KEYBOARD.height);
  for (const { props } of sheet.UNSAFE_queryAllByType(ScrollView)) {
    expect(props.keyboardShouldPersistTaps).toBe('handled');
  }
  await emit(`${KEYBOARD_EVENT}Hide`);
  await goBack('Close');
  await waitFor(() => expect(sheets()).toHaveLength(behind));
}

/** Back must ask before it leaves a screen that holds input. */
async function tryGuard(title) {
  await goBack('Back');
  await press('Stay');
  expect(await heading(title)).toBeVisible();
  await goBack('Back');
  await press('Leave');
  await waitFor(() => expect(screen.queryByRole('heading', { name: title })).toBeNull());
}

const saveOn = (job, kind, payload) =>
  engine
    .getSession()
    .save([{ kind, id: newId(), entityId: newId(), payload: { jobId: job.id, ...payload } }]);

const LABOUR = {
  kind: 'charge',
  description: 'Fitting',
  unitPrice: 4000,
  taxable: false,
  taxRate: 0,
  taxIncluded: false,
};

let server;
beforeAll(async () => {
  server = await startDemoServer();
  const session = await engine.signIn({ serverUrl: server.url, ...server.account('dispatcher') });
  await session.syncNow();
  radio.connected = false;
});
afterAll(() => engine.stop().then(server.stop));

test("the Calendar's and Settings' sheets", async () => {
  await open('Calendar');
  await trySheet('Jobs for everyone');
  await chooseFromMenu('Settings');
  await trySheet('Change server address');
});

test("a service job's sheets, and its payment form", async () => {
  const job = await findJob({ type: 'serviceJob', billTo: 'warranty' });
  const [part] = await read(searchParts('Drain pump'));
  const order = { kind: 'addOrder', id: newId(), entityId: newId(), payload: { jobId: job.id } };
  await engine.getSession().save([order]);
  await saveOn(job, 'assignPart', {
    partId: part.id,
    qty: 1,
    target: 'newOrder',
    orderId: order.entityId,
  });
  await saveOn(job, 'addChargeLine', { ...LABOUR, billTo: 'customer' });
  await saveOn(job, 'addEstimateLine', { ...LABOUR, description: 'Drum', billTo: 'customer' });

  await openJob(job);
  for (const opener of [/Change Status/, 'Add claim reference', 'Add Note', 'Add Cost/Charge']) {
    await trySheet(opener);
  }
  await press('Take Payment');
  fireEvent.changeText(await screen.findByLabelText(/^Amount/), '5');
  await tryGuard('Take Payment');

  await openTab('Charges');
  for (const opener of [/^Options for Fitting/, 'Add Visit', 'Agreed by phone', 'Declined']) {
    await trySheet(opener);
  }

  await press('Show customer');
  await heading('Your bill');
  await goBack('Back');
  expect(await screen.findByRole('tab', { name: 'Details', selected: true })).toBeVisible();

  await openTab('Parts');
  await trySheet(/^Fitted:/);
  await trySheet(/^Remove:/);
  await press('Assign Part');
  fireEvent.changeText(await screen.findByLabelText('Part code or description'), 'Door seal');
  await trySheet(/Door seal/);
});

test('the refund sheet', async () => {
  const job = await findJob({ type: 'fieldCall' });
  await saveOn(job, 'addChargeLine', LABOUR);
  await saveOn(job, 'addPayment', { amount: LABOUR.unitPrice, method: 'cash' });
  const [{ id: replacesId }] = (await read(jobDetail(job.id))).chargeLines;
  await saveOn(job, 'addChargeLine', { ...LABOUR, unitPrice: 100, replacesId, reason: 'Too much' });
  await openJob(job);
  await openTab('Charges');
  await trySheet('Record Refund');
});

test("a delivery's photo sheets, serials and signature", async () => {
  const job = await findJob({ itemDescription: 'Norvik washing machine and tumble dryer' });
  const [session, image, entityId] = [
    engine.getSession(),
    Uint8Array.of(0xff, 0xd8, 0xff),
    newId(),
  ];
  const payload = { jobId: job.id, kind: 'photo', ...(await session.describeFile(image)) };
  await session.save([{ kind: 'addAttachment', id: newId(), entityId, payload }], {
    files: { [entityId]: image },
  });
  await openJob(job);
  await openTab('Photos');
  await trySheet('Take photo');
  await trySheet('Pending');

  await openTab('Details');
  await press(/Enter Serials/);
  fireEvent.changeText((await screen.findAllByLabelText(/^Serial 1/))[0], 'HALF');
  await tryGuard('Serial Entry');
  await press(/Capture Signature/);
  fireEvent(await screen.findByTestId('SignatureCanvas'), 'begin');
  await tryGuard('Signature');
});

test("a scanner's keystrokes, which all arrive before the next frame, fill one field after another", async () => {
  const job = await findJob({ itemDescription: 'Belmoor oven and induction hob' });
  await openJob(job);
  await press(/Enter Serials/);
  const fields = (await screen.findAllByLabelText(/^Serial 1/)).map(({ props }) => props);
  const serials = ['OV-72-000123', 'HB-4-000456'];
  await act(async () => {
    for (const [index, serial] of serials.entries()) {
      for (let length = 1; length <= serial.length; length++) {
        fields[index].onChangeText(serial.slice(0, length));
      }
      fields[index].onSubmitEditing();
    }
  });
  await press('Save Serials');
  await screen.findByText('Serials saved');
  const { orderLines } = await read(jobDetail(job.id));
  expect(orderLines.flatMap((line) => line.serials)).toEqual(serials);
});
