import { createDeviceServices } from '@/device/deviceServices';
import { startApp } from '@/startApp';

startApp(createDeviceServices());
