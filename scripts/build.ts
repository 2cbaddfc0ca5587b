import { buildServer } from './buildServer';
import { buildWebApp, compressFiles } from './buildWebApp';
import { fromRoot } from './paths';

await buildServer();
console.log('Built the server in backend/dist');
await buildWebApp('mobile');
await compressFiles(fromRoot('mobile/dist'));
console.log('Built the web app in mobile/dist');
