import { getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
}));

test.each([
  ['WIFI', true],
  ['ETHERNET', true],
  ['CELLULAR', false],
  ['VPN', false],
  ['UNKNOWN', false],
])('isWifiOrEthernet for the type %s is %s', async (type, expected) => {
  getNetworkStateAsync.mockResolvedValue({ type, isConnected: true });
  expect(await network.isWifiOrEthernet()).toBe(expected);
});
