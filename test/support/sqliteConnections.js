import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';

/** Closes every connection that WatermelonDB has opened, as the end of the app's process does. */
export function closeConnections() {
  for (const [tag, { driver }] of Object.entries(nodeBridge.connections)) {
    driver.database.instance.close();
    delete nodeBridge.connections[tag];
  }
}
