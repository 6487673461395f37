import { listHostAddresses } from './addresses'

const INTERFACES = {
  lo0: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  en0: [
    { family: 'IPv6', internal: false, address: 'fe80::1' },
    { family: 'IPv4', internal: false, address: '192.168.1.20' },
  ],
  en1: [{ family: 'IPv4', internal: false, address: '10.0.0.5' }],
}

it('lists every external IPv4 address for the wildcard address', () => {
  expect(listHostAddresses('0.0.0.0', INTERFACES)).toEqual(['192.168.1.20', '10.0.0.5'])
})

it('lists only the bound address otherwise', () => {
  expect(listHostAddresses('10.0.0.5', INTERFACES)).toEqual(['10.0.0.5'])
})
