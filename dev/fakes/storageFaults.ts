import type { FileService } from '~/services/files';
import type { SqliteService, SqlValue } from '~/services/sqlite';
import type { SimulationStore } from './simulation';

/** Wraps `files` so that writes fail while the simulated disk is full. */
export function addFileFaults(files: FileService, simulation: SimulationStore): FileService {
  return {
    ...files,
    getFreeByteCount: async () => (simulation.getState().isDiskFull ? 0 : files.getFreeByteCount()),
    async openWriter(uri) {
      const writer = await files.openWriter(uri);
      return {
        ...writer,
        async writeBytes(bytes) {
          if (simulation.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
          await writer.writeBytes(bytes);
        },
      };
    },
  };
}

function waitWhileReadsArePending(simulation: SimulationStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = simulation.subscribe(({ databaseReads }) => {
      if (databaseReads === 'pending') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Wraps `sqlite` so that it follows the simulated `isDiskFull` and `databaseReads`. */
export function addSqliteFaults(sqlite: SqliteService, simulation: SimulationStore): SqliteService {
  return {
    async openConnection(fileName) {
      const connection = await sqlite.openConnection(fileName);
      return {
        ...connection,
        async runStatement(sql, parameters) {
          if (simulation.getState().isDiskFull) throw new Error('database or disk is full');
          return connection.runStatement(sql, parameters);
        },
        async getRows<Row>(sql: string, parameters: readonly SqlValue[]) {
          if (simulation.getState().databaseReads === 'pending')
            await waitWhileReadsArePending(simulation);
          if (simulation.getState().databaseReads === 'failing') throw new Error('disk I/O error');
          return connection.getRows<Row>(sql, parameters);
        },
      };
    },
  };
}
