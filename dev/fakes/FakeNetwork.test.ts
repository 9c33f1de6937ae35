import type { Connection } from '../../src/core/services/transport';
import { yieldToEventLoop } from '../../src/core/yieldToEventLoop';
import { FakeNetwork } from './FakeNetwork';

async function connectDevices() {
  const network = new FakeNetwork();
  const clientDevice = network.addDevice();
  const serverDevice = network.addDevice();
  let server!: Connection;
  const { port } = await serverDevice.listen(0, (connection) => (server = connection));
  const address = { host: serverDevice.host, port };
  const client = await clientDevice.connect(address);
  return { network, clientDevice, serverDevice, address, client, server };
}

test('delivers bytes up to the drop and then ends the stream', async () => {
  const { network, client, server } = await connectDevices();
  network.dropConnectionsAfter(2);
  await client.writeBytes(Uint8Array.of(1, 2, 3));
  expect([await server.readChunk(), await server.readChunk()]).toEqual([Uint8Array.of(1, 2), null]);
});

test('refuses a connection while Wi-Fi is off', async () => {
  const { clientDevice, address } = await connectDevices();
  clientDevice.setWifiEnabled(false);
  await expect(clientDevice.connect(address)).rejects.toThrow('Cannot connect');
});

test('reports only the services of other devices', async () => {
  const { clientDevice, serverDevice, address } = await connectDevices();
  const listener = jest.fn();
  clientDevice.browseServices(listener);
  await clientDevice.advertiseService('client', 1);
  await serverDevice.advertiseService('server', address.port);
  await yieldToEventLoop();
  expect(listener).toHaveBeenLastCalledWith([{ name: 'server', addresses: [address] }]);
});
