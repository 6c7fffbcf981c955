// Prints the iOS app's CFBundleURLTypes as JSON. Google's scheme is the client id reversed.
import { buildSettings } from './build-settings.mjs';

const clientId = buildSettings.GOOGLE_IOS_CLIENT_ID;
const urlTypes = clientId
  ? [{ CFBundleURLSchemes: [clientId.split('.').reverse().join('.')] }]
  : [];

console.log(JSON.stringify(urlTypes));
