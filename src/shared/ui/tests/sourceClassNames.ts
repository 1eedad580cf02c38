import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

/** Matches the attributes, variables, properties and functions that hold class names. */
const CLASS_HOLDER_NAME = /class(name|es)?$/i;

/** `domain` has no components; its classes belong to exported HTML. */
const EXCLUDED_DIRECTORY = /\b(tests|domain)[/\\]/;

function listChildren(node: ts.Node): ts.Node[] {
  const children: ts.Node[] = [];
  node.forEachChild(child => {
    children.push(child);
  });
  return children;
}

/** Lists the string literals that an expression can evaluate to, without those in its conditions. */
function listResultStrings(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(listResultStrings);
  if (ts.isBinaryExpression(node)) {
    const isLogical = ['&&', '||', '??'].includes(node.operatorToken.getText());
    return isLogical ? listResultStrings(node.right) : [];
  }
  if (ts.isPropertyAssignment(node)) return listResultStrings(node.initializer);
  if (ts.isCallExpression(node) && node.expression.getText() !== 'clsx') return [];
  if (ts.isTypeNode(node) || ts.isElementAccessExpression(node)) return [];
  return listChildren(node).flatMap(listResultStrings);
}

function listClassStrings(node: ts.Node): string[] {
  const isHolder =
    ts.isJsxAttribute(node) || ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node);
  return isHolder && node.initializer && CLASS_HOLDER_NAME.test(node.name.getText())
    ? listResultStrings(node.initializer)
    : listChildren(node).flatMap(listClassStrings);
}

/** Lists every class name that the app's source uses on a phone. */
export function listSourceClassNames(): string[] {
  const classNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file) && !EXCLUDED_DIRECTORY.test(file))
    .map(file => ({ file, text: readFileSync(path.join('src', file), 'utf8') }))
    .filter(({ text }) => /class/i.test(text))
    .flatMap(({ file, text }) =>
      listClassStrings(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true)),
    )
    .flatMap(classString => classString.split(/\s+/));
  return [...new Set(classNames)].filter(name => name !== '' && !name.startsWith('web:'));
}
