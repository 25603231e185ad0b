// Runs before any app module is evaluated.
import './platformConstants';
import {createRoot} from 'react-dom/client';
import {App} from '../src/app/App';
import {createStore} from '../src/app/store/createStore';
import {createPhoneControls} from './phoneControls';
import {browserServices} from './services/browserServices';

const store = createStore(browserServices);
window.phoneControls = createPhoneControls(store);
setInterval(() => browserServices.reminderScheduler.deliverDueRequests(), 1000);

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(<App store={store} />);
