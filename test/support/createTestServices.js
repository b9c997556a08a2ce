import {createNodePlatform} from '../../dev/fakes/createNodePlatform.js';
import {createAppServices} from '../../services/createAppServices.js';
import {createServices} from '../../services/createServices.js';

/** Creates the real services on the fake platform, past the setup wizard. */
export async function createTestServices({settings, platformOverrides} = {}) {
  const platform = await createNodePlatform(platformOverrides);
  const services = createAppServices(await createServices(platform), platform);
  await services.settings.update({isSetupComplete: true, ...settings});
  return {services, platform};
}
