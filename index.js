import './global.css';

import { createNativeServices } from './src/app/nativeServices';
import { registerApp } from './src/app/registerApp';

registerApp(createNativeServices());
