import { createRoot } from 'react-dom/client';

import { FakeNetwork } from '../fakes/FakeNetwork';
import { PreviewPage } from './PreviewPage';

const network = new FakeNetwork();
window.networkDevices = { primary: network.addDevice(), secondary: network.addDevice() };

// Tests open each device in a window of its own, and need only the network from this page.
if (!new URLSearchParams(location.search).has('network-only')) {
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}
