import { parseSync, traverse } from '@babel/core';

const REQUIRE_PATTERN = /^require\(_dependencyMap\[(\d+)\]\)$/;
const EXPORT_PATTERN = /defineProperty\(_?exports\d*, ["']([\w$]+)|exports\d*\.([\w$]+) =/g;
const STAR_EXPORT_PATTERN = /Object\.keys\(_\w+\)\.forEach/;

interface BundledModule {
  source: string;
  dependencyIds: number[];
  exportNames: Set<string>;
  imports: { moduleId: number; name: string }[];
}

function getImportName({ node, parent }): string | undefined {
  if (parent.callee?.name === '_interopDefault') return 'default';
  return parent.object === node && !parent.computed ? parent.property.name : undefined;
}

/** `factory` is the function of one `__d(factory, id, dependencyIds)` call. */
function readModule(bundle: string, factory, dependencyIds: number[]): BundledModule {
  const getSource = node => (node ? bundle.slice(node.start, node.end) : '');
  const source = getSource(factory.node);
  const imports = Object.values<any>(factory.scope.bindings).flatMap(binding => {
    const dependencyIndex = REQUIRE_PATTERN.exec(getSource(binding.path.node.init))?.[1];
    const names = dependencyIndex ? binding.referencePaths.map(getImportName).filter(Boolean) : [];
    return names.map(name => ({ moduleId: dependencyIds[dependencyIndex], name }));
  });
  const exportNames = [...source.matchAll(EXPORT_PATTERN)].map(match => match[1] ?? match[2]);
  return { source, dependencyIds, imports, exportNames: new Set(exportNames) };
}

function readModules(bundle: string) {
  const modules = new Map<number, BundledModule>();
  traverse(parseSync(bundle, { configFile: false, sourceType: 'script' }), {
    CallExpression(call) {
      if (call.node.callee.name === '__d') {
        const [factory, id, dependencies] = call.get('arguments');
        const dependencyIds = dependencies.node.elements.map(element => element?.value);
        modules.set(id.node.value, readModule(bundle, factory, dependencyIds));
      }
      call.skip();
    },
  });
  return modules;
}

/** Lists the names that an unminified Metro bundle imports from a module that lacks them. */
export function listUnresolvedImports(bundle: string): string[] {
  const modules = readModules(bundle);
  const isCommonJs = ({ source, exportNames }: BundledModule) =>
    !exportNames.has('__esModule') || source.includes('module.exports');

  function hasExport(moduleId: number, name: string): boolean {
    // A Set's iterator also visits the entries that are added during the loop.
    const candidates = new Set([modules.get(moduleId)]);
    for (const candidate of candidates) {
      if (candidate?.exportNames.has(name)) return true;
      if (candidate && STAR_EXPORT_PATTERN.test(candidate.source)) {
        candidate.dependencyIds.forEach(id => candidates.add(modules.get(id)));
      }
    }
    return modules.has(moduleId) && isCommonJs(modules.get(moduleId));
  }

  return [...modules.values()]
    .flatMap(({ imports }) => imports)
    .filter(({ moduleId, name }) => !hasExport(moduleId, name))
    .map(({ name }) => name);
}
