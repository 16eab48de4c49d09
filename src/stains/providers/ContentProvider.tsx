import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { useServices } from './ServicesProvider';

const ContentContext = createContext<Content | null>(null);

const MAX_LOGGED_ERROR_COUNT = 10;

function loadValidContent(services: Services): Content | null {
  const result = services.loadContent();
  if (result.status === 'valid') {
    return result.content;
  }
  const firstErrors = result.errors.slice(0, MAX_LOGGED_ERROR_COUNT).join('; ');
  services.logger.logError(
    'loadContent',
    new Error(`Invalid content: errorCount=${result.errors.length}, firstErrors=${firstErrors}`)
  );
  return null;
}

export function ContentProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [content] = useState(() => loadValidContent(services));
  return <ContentContext value={content}>{children}</ContentContext>;
}

/** Returns null when the bundled content failed validation. */
export function useOptionalContent(): Content | null {
  return useContext(ContentContext);
}

/** For pages that RootNavigator registers only when the content is valid. */
export function useContent(): Content {
  const content = useOptionalContent();
  if (content === null) {
    throw new Error('useContent was called while the bundled content is invalid');
  }
  return content;
}
