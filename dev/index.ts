import { registerApp } from '@/components/providers/register-app';
import { createDeviceServices } from '@/services/device';

registerApp({
  ...createDeviceServices(),
  // Stand-ins for services that have no vendor in development override the device's here.
});
