import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export type Platform = 'ios' | 'android';

export interface Export {
  /** Bytecode and assets, without the source map. */
  bytes: number;
  /** Every module's path, from the root of the repository. */
  sources: string[];
}

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const ENTRY = '/mobile/index.ts';

/** Metro names the modules that it makes itself with no leading slash. */
const SHIPPED = /^(\/(core|mobile|node_modules)\/|[^/.])/;
const FOR_DEVELOPMENT =
  /\.test\.tsx?$|node_modules\/(@cengia|expo-dev-|maplibre-gl|@testing-library)/;

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function filesOf(folder: string, platform: Platform): Metadata['fileMetadata'][Platform] {
  return readJson<Metadata>(join(folder, 'metadata.json')).fileMetadata[platform];
}

export function bundleIn(folder: string, platform: Platform): string {
  return join(folder, filesOf(folder, platform).bundle);
}

export function readExport(folder: string, platform: Platform): Export {
  const { bundle, assets } = filesOf(folder, platform);
  const files = new Set([bundle, ...assets.map(({ path }) => path)]);

  return {
    bytes: [...files].reduce((sum, file) => sum + statSync(join(folder, file)).size, 0),
    sources: readJson<{ sources: string[] }>(join(folder, `${bundle}.map`)).sources,
  };
}

/** Why an export may not be released. */
export function faultsOf({ sources }: Pick<Export, 'sources'>): string[] {
  const faults = sources
    .filter((source) => !SHIPPED.test(source) || FOR_DEVELOPMENT.test(source))
    .map((source) => `holds ${source}`);

  if (!sources.includes(ENTRY)) faults.push(`was not built from ${ENTRY}`);

  return faults;
}
