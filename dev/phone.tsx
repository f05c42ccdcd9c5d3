import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { SimulatedDevice } from './SimulatedDevice';

const root = createRoot(document.getElementById('root') as HTMLElement);

window.simulatedDevice = await SimulatedDevice.create(services =>
  root.render(services && <App services={services} />),
);
window.dispatchEvent(new Event('deviceready'));
