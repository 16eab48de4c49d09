import type { PhotoFailure } from '@/interfaces/photo.interface';
import type { SqlDriver } from '@/interfaces/sql.interface';
import { addFavourite } from '@/stains/actions/add-favourite.action';
import { validateContent } from '@/stains/content/validate-content';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import type { PreviewOptions } from './preview-options';

const SLOW_DEVICE_DELAY_MS = 8000;

interface FaultTarget {
  services: Services;
  driver: SqlDriver;
  content: Content;
}

export function failPhotoImports(services: Services, failure: PhotoFailure): void {
  services.photoStorage.importPhoto = async () => ({ status: 'failed', failure });
}

/** Changes target in place. Call after seeding, which needs working services. */
export async function injectFault(
  fault: PreviewOptions['faults'][number],
  { services, driver, content }: FaultTarget
): Promise<void> {
  switch (fault) {
    case 'content':
      services.loadContent = () => validateContent({ ...content, steps: {} });
      break;
    case 'database': {
      // The app refuses to open a database whose version is newer than its own.
      const connection = await driver.openConnection();
      await connection.execute({ sql: 'PRAGMA user_version = 1000' });
      services.repositories = createSqlRepositories(driver, services.logger);
      break;
    }
    case 'write': {
      // The first read runs the migrations, which need a writable database.
      await services.repositories.cases.countCases();
      const connection = await driver.openConnection();
      await connection.execute({ sql: 'PRAGMA query_only = 1' });
      break;
    }
    case 'row': {
      const connection = await driver.openConnection();
      await services.repositories.cases.countCases();
      await connection.executeTransaction([
        { sql: "UPDATE cases SET guide_json = '{}' WHERE id = 'sample-1'" },
        { sql: "UPDATE cases SET stain_titles_json = 'null' WHERE id = 'sample-3'" },
      ]);
      break;
    }
    case 'paging': {
      const { cases } = services.repositories;
      const { listCaseSummaries } = cases;
      cases.listCaseSummaries = query =>
        query.offset === 0
          ? listCaseSummaries(query)
          : Promise.reject(new Error('Injected fault: fault=paging'));
      break;
    }
    case 'slow_device': {
      const { getStatus } = services.notificationStatus;
      services.notificationStatus.getStatus = async () => {
        await new Promise(resolve => setTimeout(resolve, SLOW_DEVICE_DELAY_MS));
        return getStatus();
      };
      break;
    }
    case 'render':
      services.loadContent = () => {
        throw new Error('Injected fault: fault=render');
      };
      break;
    case 'camera':
      failPhotoImports(services, 'camera_unavailable');
      break;
    case 'disk':
      failPhotoImports(services, 'disk_full');
      break;
    case 'photo_file':
      services.photoStorage.getPhotoUri = () => 'data:,';
      break;
    case 'update':
      // An app update that changed every treatment and removed a starred entry. The app sees the
      // new versions because loadContent returns these same treatment objects.
      for (const treatment of Object.values(content.treatments)) {
        treatment.version += 1;
      }
      await addFavourite(services, { draft: { ...EMPTY_DRAFT, stainId: 'removed_stain' } });
      break;
  }
}
