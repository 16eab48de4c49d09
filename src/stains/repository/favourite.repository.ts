import type { SqlConnection } from '@/interfaces/sql.interface';
import type { FavouriteRepository } from '@/stains/interfaces/repository.interface';

export function createFavouriteRepository(connection: SqlConnection): FavouriteRepository {
  return {
    async listFavourites() {
      const { rows } = await connection.execute({
        sql: 'SELECT guide_id, added_at FROM favourites ORDER BY added_at DESC, rowid DESC',
      });
      // No value is invalid: an unknown guideId is shown as unavailable, and addedAt only sorts.
      return rows.map(row => ({
        guideId: String(row.guide_id),
        addedAt: String(row.added_at),
      }));
    },

    async insertFavourite({ guideId, addedAt }) {
      await connection.execute({
        sql: 'INSERT OR IGNORE INTO favourites (guide_id, added_at) VALUES (?, ?)',
        parameters: [guideId, addedAt],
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
