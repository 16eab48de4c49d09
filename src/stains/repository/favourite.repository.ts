import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlRow } from '@/interfaces/sql.interface';
import type { FavouriteRepository } from '@/stains/interfaces/repository.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import { checkDraft } from './json-column-checks';
import { createJsonReader, readUnsignedInteger, tryReadRow } from './sql-row';

function readDraft(row: SqlRow): TriageDraft {
  return createJsonReader<TriageDraft>(checkDraft)(row, 'draft_json');
}

export function createFavouriteRepository(
  connection: SqlConnection,
  logger: Logger
): FavouriteRepository {
  return {
    async listFavourites() {
      const { rows } = await connection.execute({
        sql: 'SELECT * FROM favourites ORDER BY added_at DESC, rowid DESC',
      });
      // guideId is only a key and addedAt only sorts, so neither can be invalid.
      return rows.map(row => ({
        guideId: String(row.guide_id),
        draft: tryReadRow(row, readDraft, logger) ?? EMPTY_DRAFT,
        addedAt: String(row.added_at),
      }));
    },

    async listFavouriteStainIds() {
      const { rows } = await connection.execute({
        // A guide id starts with `<stainId>.`, so the primary key index answers this alone.
        sql: `SELECT DISTINCT SUBSTR(guide_id, 1, INSTR(guide_id, '.') - 1) AS stain_id
          FROM favourites`,
      });
      return rows.map(row => String(row.stain_id));
    },

    async hasFavourite(guideId) {
      const { rows } = await connection.execute({
        sql: 'SELECT 1 FROM favourites WHERE guide_id = ?',
        parameters: [guideId],
      });
      return rows.length > 0;
    },

    async countFavourites() {
      const { rows } = await connection.execute({
        sql: 'SELECT COUNT(*) AS favourite_count FROM favourites',
      });
      return readUnsignedInteger(rows[0], 'favourite_count');
    },

    async insertFavourite({ guideId, draft, addedAt }) {
      await connection.execute({
        sql: 'INSERT OR IGNORE INTO favourites (guide_id, draft_json, added_at) VALUES (?, ?, ?)',
        parameters: [guideId, JSON.stringify(draft), addedAt],
      });
    },

    async deleteFavourite(guideId) {
      await connection.execute({
        sql: 'DELETE FROM favourites WHERE guide_id = ?',
        parameters: [guideId],
      });
    },
  };
}
