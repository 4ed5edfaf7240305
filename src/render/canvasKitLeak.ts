type MakeShader = (
  uniforms: number,
  bytes: number,
  owned: boolean,
  children: number,
  ...rest: number[]
) => unknown;

/** The parts of CanvasKit 0.41 that its published types leave out. */
interface CanvasKitInternals {
  RuntimeEffect: { prototype: { _makeShaderWithChildren: MakeShader } };
  _free(pointer: number): void;
}

/**
 * CanvasKit copies a shader's list of children to its heap and never frees the copy, which would
 * lose a few bytes for every die in every frame. Call this once, when CanvasKit has loaded.
 */
export function plugShaderLeak(canvasKit: object): void {
  const kit = canvasKit as CanvasKitInternals;
  const { prototype } = kit.RuntimeEffect;
  const make = prototype._makeShaderWithChildren;
  prototype._makeShaderWithChildren = function (uniforms, bytes, owned, children, ...rest) {
    const shader = make.call(this, uniforms, bytes, owned, children, ...rest);
    kit._free(children);
    return shader;
  };
}
