import '../../global.css';

import { createNativeServices } from '../../src/app/nativeServices';
import { registerApp } from '../../src/app/registerApp';
import { createFakeBilling } from '../billing.fake';
import { createFakePush } from '../push.fake';
import phoneConfig from './config.json';

registerApp({
  ...createNativeServices(),
  apiUrl: phoneConfig.apiUrl,
  billing: createFakeBilling(),
  push: createFakePush(),
});
