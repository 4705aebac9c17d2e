import { parseSync, traverse } from '@babel/core';

import { NATIVE_GLOBALS } from './nativeGlobals';

/** Lists the globals that `source` reads and a phone does not define. */
export function findUnsupportedGlobals(
  source: string,
  filename: string,
): string[] {
  const ast = parseSync(source, {
    filename,
    configFile: false,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
  });
  if (!ast) {
    throw new Error(`Babel returned no AST for filename ${filename}`);
  }
  const names = new Set<string>();
  traverse(ast, {
    'TSType|TSTypeAliasDeclaration|TSInterfaceDeclaration|TSModuleDeclaration':
      path => path.skip(),
    TSParameterProperty: path =>
      path.scope.registerBinding('param', path.get('parameter')),
    Identifier(path) {
      const { node, parent, scope } = path;
      if (!path.isReferencedIdentifier() || scope.getBinding(node.name)) {
        return;
      }
      names.add(
        node.name === 'Intl' &&
          parent.type === 'MemberExpression' &&
          parent.property.type === 'Identifier'
          ? `Intl.${parent.property.name}`
          : node.name,
      );
    },
  });
  return [...names].filter(name => !NATIVE_GLOBALS.has(name));
}
