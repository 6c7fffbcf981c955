import { createRequire } from 'node:module';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);
// Grammars this large cost more to optimise than to run.
setFlagsFromString('--liftoff-only');
await Parser.init();

export const parserOf = async (language: 'swift' | 'kotlin') => {
  const parser = new Parser().setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)
    )
  );
  return (source: string) => parser.parse(source).rootNode;
};

/** The lines on which the parser lost its way. */
export const faultyLines = (node): number[] => {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  if (!node.hasError) return [];
  const inner = node.children.flatMap(faultyLines);
  return inner.length > 0 ? inner : [node.startPosition.row + 1];
};
