import { addNetworkStateListener } from 'expo-network';
import { watchNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => {}),
}));

test('only a change of network is reported, and not each change of signal strength', () => {
  const heard = [];
  watchNetwork((connected) => heard.push(connected));
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const type of ['CELLULAR', 'CELLULAR', 'WIFI', 'NONE', 'NONE', 'WIFI']) {
    report({ type, isConnected: type !== 'NONE' });
  }
  expect(heard).toEqual([true, true, false, true]);
});
