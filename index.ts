import { registerRootComponent } from 'expo';

import { createApp } from '@/src/createApp';
import { createDeviceServices } from '@/src/device/createDeviceServices';
import { keepPhonesUpright } from '@/src/device/orientation';

keepPhonesUpright();
registerRootComponent(createApp(createDeviceServices()));
