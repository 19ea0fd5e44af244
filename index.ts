import { registerApp } from '@/components/providers/register-app';
import { createDeviceServices } from '@/services/device';

registerApp(createDeviceServices());
