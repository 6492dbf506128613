// Exposes WatermelonDB's Node driver as its native module, so the phone's adapter runs on real SQLite.
import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { NativeModules } from 'react-native';

/** The Node driver lacks the last argument of Android's setup methods, `unsafeNativeReuse`. */
const ARGUMENT_COUNT_BY_METHOD = {
  initialize: 3,
  setUpWithSchema: 4,
  setUpWithMigrations: 5,
  unsafeQueryRaw: 3,
  count: 3,
  batch: 2,
};

function promisifyMethod(methodName) {
  return (...args) =>
    new Promise((resolve, reject) => {
      const driverArguments = args.slice(0, ARGUMENT_COUNT_BY_METHOD[methodName]);
      nodeBridge[methodName](...driverArguments, resolve, (code, message) =>
        reject(new Error(`${code}: ${message}`)),
      );
    });
}

NativeModules.WMDatabaseBridge = Object.fromEntries(
  Object.keys(ARGUMENT_COUNT_BY_METHOD).map((name) => [name, promisifyMethod(name)]),
);
logger.silence();
