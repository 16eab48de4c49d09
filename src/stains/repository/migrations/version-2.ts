import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlStatement } from '@/interfaces/sql.interface';
import { buildCaseConversions } from './version-2-cases';
import { buildFavouriteConversions } from './version-2-favourites';
import { VERSION_2_SCHEMA } from './version-2-schema';

/** SQLite 3.9 has no JSON functions, so the rows are read here and written back as parameters. */
export async function buildVersion2Statements(
  connection: SqlConnection,
  logger: Logger
): Promise<SqlStatement[]> {
  const cases = await connection.execute({
    sql: 'SELECT * FROM cases LEFT JOIN timers ON timers.case_id = cases.id ORDER BY cases.rowid',
  });
  const favourites = await connection.execute({ sql: 'SELECT guide_id FROM favourites' });
  return [
    ...VERSION_2_SCHEMA.map(sql => ({ sql })),
    ...buildCaseConversions(cases.rows, logger),
    ...buildFavouriteConversions(favourites.rows),
  ];
}
