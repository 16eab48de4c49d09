// NativeWind silently drops a class that React Native cannot express; a browser still applies it.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

/** Matches className, contentContainerClassName, VARIANT_CLASSES and the like. */
const CLASS_IDENTIFIER_PATTERN = /class/i;

function isClassDeclaration(node: ts.Node): boolean {
  return (
    (ts.isJsxAttribute(node) || ts.isVariableDeclaration(node)) &&
    CLASS_IDENTIFIER_PATTERN.test(node.name.getText())
  );
}

function isComparison(node: ts.Node): boolean {
  return ts.isBinaryExpression(node) && ['===', '!=='].includes(node.operatorToken.getText());
}

function listClassNames(node: ts.Node): string[] {
  if (isComparison(node)) {
    return [];
  }
  if (ts.isPropertyAssignment(node)) {
    return listClassNames(node.initializer);
  }
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return ts.findAncestor(node, isClassDeclaration) ? node.text.split(/\s/).filter(Boolean) : [];
  }
  return node.getChildren().flatMap(listClassNames);
}

function parseSourceFile(filePath: string): ts.SourceFile {
  return ts.createSourceFile(
    filePath,
    readFileSync(filePath, 'utf8'),
    ts.ScriptTarget.Latest,
    true
  );
}

/** Compiles the app's stylesheet as Metro does, and returns the classes that convert completely. */
function listNativeClassNames(): string[] {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input=global.css', '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: 'android' }, encoding: 'utf8', stdio: 'pipe' }
  );
  const { rules = {} } = cssToReactNativeRuntime(css);
  return Object.keys(rules).filter(className => !rules[className].warnings?.length);
}

test('every class in the app has a native style', () => {
  const usedClassNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(filePath => /\.tsx?$/.test(filePath))
    .flatMap(filePath => listClassNames(parseSourceFile(`src/${filePath}`)));
  const nativeClassNames = listNativeClassNames();

  expect(usedClassNames).not.toHaveLength(0);
  expect(usedClassNames.filter(className => !nativeClassNames.includes(className))).toEqual([]);
});
