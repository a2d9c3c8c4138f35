import type { Services } from '~/services/services';
import { createFakeCamera } from './camera';
import { FakeMapView } from './FakeMapView';
import { createFakeLocation } from './location';
import { createFakeMail } from './mail';
import { createFakeNetwork } from './network';
import { createFakeSharedDirectory } from './sharedDirectory';
import type { FakeEnvironment } from './simulation';
import { createFakeTcp } from './tcp';

type FakeServices = Pick<
  Services,
  | 'location'
  | 'camera'
  | 'mail'
  | 'sharing'
  | 'sharedDirectory'
  | 'network'
  | 'tcp'
  | 'systemSettings'
  | 'MapView'
>;

/** The stand-ins that the preview and the Jest tests share. */
export function createFakeServices(environment: FakeEnvironment): FakeServices {
  // Stands for a user who opens Settings, allows everything and returns.
  async function grantPermissions(): Promise<void> {
    environment.simulation.setState({ locationAccess: 'granted', isCameraAllowed: true });
  }
  return {
    location: createFakeLocation(environment),
    camera: createFakeCamera(environment),
    mail: createFakeMail(environment),
    sharing: { shareFile: environment.deliverFile },
    sharedDirectory: createFakeSharedDirectory(environment),
    network: createFakeNetwork(environment),
    tcp: createFakeTcp(),
    systemSettings: { openAppSettings: grantPermissions, openLocationSettings: grantPermissions },
    MapView: FakeMapView,
  };
}
