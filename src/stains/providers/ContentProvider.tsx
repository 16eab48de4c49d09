import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import type { Content } from '@/stains/interfaces/content.interface';
import { useServices } from './ServicesProvider';

const ContentContext = createContext<Content | null>(null);

export function ContentProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [result] = useState(() => services.loadContent());
  return (
    <ContentContext value={result.status === 'valid' ? result.content : null}>
      {children}
    </ContentContext>
  );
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
