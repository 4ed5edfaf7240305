import type { CanvasKit } from 'canvaskit-wasm';
import { outlineOf } from './dieOutline';
import { numeralFont } from './lettering';

/** The layer's side, in the units of a die's outline. */
const LAYER = 84;

/** Android tints this layer in one colour: a solid d20, with its edges and its 20 cut out. */
export function drawThemedIcon(kit: CanvasKit, side: number): Buffer {
  const surface = kit.MakeSurface(side, side)!;
  const canvas = surface.getCanvas();
  canvas.clear(kit.TRANSPARENT);
  canvas.scale(side / LAYER, side / LAYER);
  canvas.translate(LAYER / 2 - 24, LAYER / 2 - 24);
  const { silhouette, facets } = outlineOf('d20');
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.WHITE);
  canvas.drawPath(kit.Path.MakeFromSVGString(silhouette)!, paint);

  paint.setBlendMode(kit.BlendMode.Clear);
  const font = numeralFont(kit, 6.4);
  const width = font.getGlyphWidths(font.getGlyphIDs('20')).reduce((sum, each) => sum + each);
  canvas.drawText('20', 24 - width / 2, 28.3, paint, font);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeWidth(1.2);
  canvas.drawPath(kit.Path.MakeFromSVGString(facets)!, paint);
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes()!);
}
