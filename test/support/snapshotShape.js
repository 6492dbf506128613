import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/*
 * A shape is `{ TypeName: { fieldName: type } }`. A type is `string`, `number`, `boolean` or a type name,
 * followed by `[]` for each array level and `?` for each nullable level: `string?[][]`.
 */

export function readProjectFile(relativePath) {
  return readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

function formatType(node) {
  if (ts.isArrayTypeNode(node)) {
    return `${formatType(node.elementType)}[]`;
  }
  if (ts.isParenthesizedTypeNode(node)) {
    return formatType(node.type);
  }
  if (ts.isUnionTypeNode(node) && node.types.length === 2 && node.types[1].getText() === 'null') {
    return `${formatType(node.types[0])}?`;
  }
  return node.getText();
}

function formatField(member) {
  return [member.name.text, `${formatType(member.type)}${member.questionToken ? '?' : ''}`];
}

/** Returns the shape of the interfaces in a TypeScript file. */
export function readTypeScriptShape(fileName) {
  const source = ts.createSourceFile(fileName, readProjectFile(fileName), ts.ScriptTarget.Latest, true);
  return Object.fromEntries(
    source.statements
      .filter(ts.isInterfaceDeclaration)
      .map((declaration) => [
        declaration.name.text,
        Object.fromEntries(declaration.members.map(formatField)),
      ]),
  );
}

export function readSnapshotShape() {
  return readTypeScriptShape('src/domain/widgetSnapshotTypes.ts');
}

const SHAPE_TYPE_BY_NATIVE_TYPE = {
  String: 'string',
  Int: 'number',
  Long: 'number',
  Float: 'number',
  Double: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
};

/** Converts a Swift type (`[[String?]]`) or a Kotlin type (`List<List<String?>>`) to a shape type. */
function convertNativeType(nativeType) {
  if (nativeType.endsWith('?')) {
    return `${convertNativeType(nativeType.slice(0, -1))}?`;
  }
  const elementType = /^(?:\[|List<)(.+)[\]>]$/.exec(nativeType)?.[1];
  return elementType
    ? `${convertNativeType(elementType)}[]`
    : (SHAPE_TYPE_BY_NATIVE_TYPE[nativeType] ?? nativeType);
}

/**
 * Returns the shape of the types in a Swift or Kotlin file. `typePattern` is a global pattern that
 * captures a type's name and then the text that holds its `let` or `val` fields.
 */
export function readNativeShape(relativePath, typePattern) {
  const declarations = [...readProjectFile(relativePath).matchAll(typePattern)];
  return Object.fromEntries(
    declarations.map(([, typeName, body]) => {
      const fields = [...body.matchAll(/\b(?:let|val) (\w+): ([\w[\]<>?]+)/g)];
      return [typeName, Object.fromEntries(fields.map(([, name, type]) => [name, convertNativeType(type)]))];
    }),
  );
}
