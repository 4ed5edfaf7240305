import type { Plugin } from 'vite';

const SUFFIX = '?chunkUrl';

/**
 * `import url from './file?chunkUrl'` builds the file as a chunk of its own and gives its address.
 * A plain `import()` hides the address, and so cannot be tried again after a failed download.
 */
export function chunkUrl(): Plugin {
  return {
    name: 'chunk-url',
    enforce: 'pre',
    load(request) {
      if (!request.endsWith(SUFFIX)) return undefined;
      const id = request.slice(0, -SUFFIX.length);
      if (this.environment.mode === 'dev') return `export default ${JSON.stringify(`/@fs/${id}`)}`;
      const chunk = this.emitFile({ type: 'chunk', id, preserveSignature: 'allow-extension' });
      return `export default import.meta.ROLLUP_FILE_URL_${chunk}`;
    },
  };
}
