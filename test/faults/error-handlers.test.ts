import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Each file has one handler whose error reaches the logger by the stated route. */
const EXEMPT_FILES = {
  'components/ui/SwipeToRemoveRow.tsx': 'MutationCache',
  'helpers/task-queue.helper.ts': 'the promise that enqueue returns',
  'lib/file.module.ts': 'the error that deleteFile throws if the file remains',
  'stains/hooks/cases/useNoteDraft.ts': 'MutationCache',
};

/** Returns the source of each catch clause, catch callback and block that calls allSettled. */
function listHandlers(node: ts.Node): string[] {
  const handlers = node.getChildren().flatMap(listHandlers);
  if (ts.isCatchClause(node)) {
    handlers.push(node.getText());
  } else if (ts.isCallExpression(node) && node.expression.getText().endsWith('.catch')) {
    handlers.push(node.arguments[0].getText());
  } else if (ts.isIdentifier(node) && node.text === 'allSettled') {
    handlers.push(ts.findAncestor(node, ts.isBlock)?.getText() ?? '');
  }
  return handlers;
}

function listSilentHandlers(fileName: string): string[] {
  const text = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const sourceFile = ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
  return listHandlers(sourceFile).filter(handler => !/\b(logError|throw)\b/.test(handler));
}

test('every error handler in src logs or throws', () => {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .flatMap(fileName => listSilentHandlers(fileName).map(() => fileName));

  expect(fileNames.sort()).toEqual(Object.keys(EXEMPT_FILES));
});
