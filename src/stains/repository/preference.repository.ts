import type { Check } from '@/helpers/value-checks.helper';
import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlRow, SqlStatement } from '@/interfaces/sql.interface';
import type { Preferences } from '@/stains/interfaces/preferences.interface';
import type { PreferenceRepository } from '@/stains/interfaces/repository.interface';
import { DEFAULT_PREFERENCES } from '@/stains/rules/preferences.rule';
import { buildProgressStatements } from './case-statements';
import { checkAgents, checkUnitSystem } from './json-column-checks';
import { createJsonReader, tryReadRow } from './sql-row';

function buildSaveStatement<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name]
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO preferences (name, value_json) VALUES (?, ?)',
    parameters: [name, JSON.stringify(value)],
  };
}

export function createPreferenceRepository(
  connection: SqlConnection,
  logger: Logger
): PreferenceRepository {
  function readPreference<Name extends keyof Preferences>(
    rows: SqlRow[],
    name: Name,
    checkValue: Check
  ): Preferences[Name] {
    const readValue = createJsonReader<Preferences[Name]>(checkValue);
    const storedRow = rows.find(row => row.name === name);
    const value = storedRow && tryReadRow(storedRow, row => readValue(row, 'value_json'), logger);
    return value ?? DEFAULT_PREFERENCES[name];
  }

  return {
    async getPreferences() {
      const { rows } = await connection.execute({ sql: 'SELECT * FROM preferences' });
      return {
        missingAgents: readPreference(rows, 'missingAgents', checkAgents),
        unitSystem: readPreference(rows, 'unitSystem', checkUnitSystem),
      };
    },

    async saveMissingAgents(missingAgents, refit) {
      await connection.executeTransaction([
        buildSaveStatement('missingAgents', missingAgents),
        ...(refit ? buildProgressStatements(refit.stainCase, refit.timer) : []),
      ]);
    },

    async saveUnitSystem(unitSystem) {
      await connection.execute(buildSaveStatement('unitSystem', unitSystem));
    },
  };
}
