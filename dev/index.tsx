import '@expo/metro-runtime';
import '../global.css';
import './preview/preview.css';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '~/App';
import { startFileWorker } from './preview/browserFiles';
import { ControlPanel } from './preview/ControlPanel';
import { createPreviewServices } from './preview/createPreviewServices';
import { waitForDatabaseLocks } from './preview/databaseLocks';
import { PhoneFrame } from './preview/PhoneFrame';
import { previewControls } from './preview/previewControls';

const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <div className="preview">
      <PhoneFrame>
        <App services={services} />
      </PhoneFrame>
      <ControlPanel />
    </div>
  );
}

window.previewControls = previewControls;
void Promise.all([startFileWorker(), waitForDatabaseLocks()]).then(() =>
  registerRootComponent(Preview),
);
