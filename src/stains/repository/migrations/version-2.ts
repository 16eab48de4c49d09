import type { SqlStatement } from '@/interfaces/sql.interface';
import { VERSION_2_SCHEMA } from './version-2-schema';

export async function buildVersion2Statements(): Promise<SqlStatement[]> {
  return VERSION_2_SCHEMA.map(sql => ({ sql }));
}
