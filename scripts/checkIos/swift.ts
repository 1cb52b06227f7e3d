import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {readFileSync} from 'node:fs';
import {failOnAny, findFiles} from './tools';

registerDynamicLanguage({swift});

/** The parser marks what it can't place as ERROR, and a missing bracket as an empty leaf. */
function faultsUnder(node: SgNode): SgNode[] {
  const isFault =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node] : node.children().flatMap(faultsUnder);
}

function faultsIn(file: string): string[] {
  const tree = parse('swift', readFileSync(file, 'utf8'));
  return faultsUnder(tree.root()).map(
    node => `${file}:${node.range().start.line + 1}`,
  );
}

export async function checkSwiftSyntax() {
  const files = [
    ...(await findFiles('ios/Kerbfind', '.swift')),
    ...(await findFiles('modules', '.swift')),
  ];
  failOnAny(files.flatMap(faultsIn), 'These lines don’t parse:');
  return `${files.length} files parse (types need Xcode)`;
}
