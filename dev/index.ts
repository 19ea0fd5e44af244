import { registerApp } from '@/components/providers/register-app';
import { createDeviceServices } from '@/services/device';

import { requestChoiceInAlert } from './fakes/alert-choice';
import { createFakeVendors } from './fakes/vendors';

const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  // Stand-ins for services that have no vendor in development override the device's here.
  ...createFakeVendors(deviceServices.serverUrl, requestChoiceInAlert),
});
