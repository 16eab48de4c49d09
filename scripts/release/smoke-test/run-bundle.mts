import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import initSqlJs from 'sql.js';
import appConfig from '../../../app.json';
import { createNativeModuleProxy } from './native-modules.mjs';
import { createStub } from './stub.mjs';
import { createUiManager, type NativeView } from './view-tree.mjs';

export interface RunningApp {
  root: NativeView;
  /** The messages of console.warn and console.error, which include uncaught errors. */
  loggedMessages: string[];
  /** True once the native side of Worklets, which runs Reanimated, has been called. */
  usesWorklets: boolean;
}

const WARNING_LOG_LEVEL = 2;

/** The app's timers must not keep Node running after the check. */
function setUnreferencedTimeout(callback: () => void, delayMs?: number): number {
  return Number(setTimeout(callback, delayMs).unref());
}

/** Launches a release bundle in Node, with stand-ins for the globals that a phone defines. */
export async function runBundle(bundlePath: string): Promise<RunningApp> {
  const { Database } = await initSqlJs();
  const app: RunningApp = {
    root: { props: {}, children: [] },
    loggedMessages: [],
    usesWorklets: false,
  };
  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub({ getStaticFeatureFlag: () => false }, () => {
      app.usesWorklets = true;
      return {};
    }),
    nativeFabricUIManager: createUiManager(app.root),
    nativeModuleProxy: createNativeModuleProxy(new Database()),
    nativeLoggingHook: (message: string, level: number) => {
      if (level >= WARNING_LOG_LEVEL) {
        app.loggedMessages.push(message);
      }
    },
    setTimeout: setUnreferencedTimeout,
    clearTimeout,
    clearInterval,
    requestAnimationFrame: setUnreferencedTimeout,
    cancelAnimationFrame: clearTimeout,
  };
  const launchCode = `RN$AppRegistry.runApplication('${appConfig.name}', { rootTag: 1, fabric: true });`;
  runInNewContext(`${readFileSync(bundlePath, 'utf8')}\n${launchCode}`, globals, bundlePath);
  return app;
}
