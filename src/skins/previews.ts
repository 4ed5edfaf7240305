import amethyst from '../../assets/skins/amethyst.webp';
import classic from '../../assets/skins/classic.webp';
import contrast from '../../assets/skins/contrast.webp';
import ember from '../../assets/skins/ember.webp';
import glacier from '../../assets/skins/glacier.webp';
import gunmetal from '../../assets/skins/gunmetal.webp';
import hoard from '../../assets/skins/hoard.webp';
import nebula from '../../assets/skins/nebula.webp';
import olive from '../../assets/skins/olive.webp';
import pearl from '../../assets/skins/pearl.webp';
import portoro from '../../assets/skins/portoro.webp';
import tavern from '../../assets/skins/tavern.webp';

const PREVIEWS: Record<string, BundledAsset> = {
  amethyst,
  classic,
  contrast,
  ember,
  glacier,
  gunmetal,
  hoard,
  nebula,
  olive,
  pearl,
  portoro,
  tavern,
};

/** Three dice on felt, 480 × 360, drawn by the real renderer in `npm run art`. */
export function previewOf(id: string): BundledAsset {
  const preview = PREVIEWS[id];
  if (preview === undefined) throw new RangeError(`The skin "${id}" has no preview`);
  return preview;
}
