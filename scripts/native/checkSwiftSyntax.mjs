import assert from 'node:assert/strict';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

import { IOS_SOURCE_DIRECTORIES, listPaths, readText } from './project.mjs';

function findErrorNode(node) {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findErrorNode(child) : node;
}

/** Parses every Swift file. The parser finds syntax errors only, not type errors. */
export function checkSwiftSyntax() {
  const parser = new Parser();
  parser.setLanguage(Swift);
  const errorLocations = listPaths(IOS_SOURCE_DIRECTORIES, ['.swift']).flatMap((filePath) => {
    const { rootNode } = parser.parse(readText(filePath));
    return rootNode.hasError ? [`${filePath}:${findErrorNode(rootNode).startPosition.row + 1}`] : [];
  });
  assert.ok(errorLocations.length === 0, `Swift syntax errors at ${errorLocations.join(', ')}`);
}
