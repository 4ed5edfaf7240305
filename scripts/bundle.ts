/** Builds both phones' release bundles into .cache/bundles. */
import { buildRelease, bytecodeSize, PLATFORMS } from './bundle/release';

for (const platform of PLATFORMS) {
  buildRelease(platform);
  console.log(`${platform}: ${bytecodeSize(platform).toLocaleString('en')} bytes of bytecode`);
}
