// Exposes WatermelonDB's Node driver as its native module, so the phone's adapter runs on real SQLite.
import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { NativeModules } from 'react-native';

const METHOD_NAMES = [
  'initialize',
  'setUpWithSchema',
  'setUpWithMigrations',
  'unsafeQueryRaw',
  'count',
  'batch',
];

function promisifyMethod(methodName) {
  return (...args) =>
    new Promise((resolve, reject) => {
      nodeBridge[methodName](...args, resolve, (code, message) => reject(new Error(`${code}: ${message}`)));
    });
}

NativeModules.WMDatabaseBridge = Object.fromEntries(
  METHOD_NAMES.map((name) => [name, promisifyMethod(name)]),
);
logger.silence();
