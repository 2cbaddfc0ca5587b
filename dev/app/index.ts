// The app's development entry: the production app, with stand-ins handed in.
import { createApp } from '@evenhouse/mobile/src/App';
import { registerRootComponent } from 'expo';
import { localBilling } from '../services/billing';
import { localPush } from '../services/push';

registerRootComponent(createApp({ billing: localBilling, push: localPush }));
